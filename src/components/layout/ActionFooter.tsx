import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useKeyboardVisibility } from '../hooks/useKeyboardVisibility';
import { BottomInset } from './BottomInset';

/** Hidden while the keyboard is open: on a small phone it would cover the field or its results. */
export function ActionFooter({ children }: PropsWithChildren) {
  const displayClass = useKeyboardVisibility() ? 'hidden' : 'flex';
  return (
    <View className={`gap-2 border-t border-border bg-surface px-4 pt-3 ${displayClass}`}>
      {children}
      <BottomInset />
    </View>
  );
}
