import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisibility } from '../hooks/useKeyboardVisibility';

const BOTTOM_PADDING = 8;

/** Hidden while the keyboard is open: on a small phone it would cover the field or its results. */
export function ActionFooter({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const displayClass = useKeyboardVisibility() ? 'hidden' : 'flex';
  return (
    <View
      className={`gap-2 border-t border-border bg-surface px-4 pt-3 ${displayClass}`}
      style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
    >
      {children}
    </View>
  );
}
