import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 400;

interface DoubleTapGuardProps {
  /** Identifies the content. Mounting or changing it restarts the timeout. */
  contentKey: string;
  children: ReactNode;
}

/** Keeps the second tap of a double tap from reaching a control that the first tap revealed. */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps) {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(contentKey), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [contentKey]);
  return (
    <View collapsable={false} style={enabledKey === contentKey ? styles.enabled : styles.blocked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  enabled: { flex: 1 },
  blocked: { flex: 1, pointerEvents: 'box-only' },
});
