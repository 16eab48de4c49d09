import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTouchLocked } from './TouchLockProvider';

/** A view whose children receive no touches while TouchLockProvider is locked. */
export function DoubleTapGuard(props: PropsWithChildren<{ className: string }>) {
  const isLocked = useIsTouchLocked();
  return <View collapsable={false} style={isLocked && styles.locked} {...props} />;
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'box-only' } });
