import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { BottomInset } from './BottomInset';

export function ActionFooter({ children }: PropsWithChildren) {
  return (
    <View className="gap-2 border-t border-border bg-surface px-4 pt-3">
      {children}
      <BottomInset />
    </View>
  );
}
