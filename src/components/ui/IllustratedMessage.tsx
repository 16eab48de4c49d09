import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../common/AppText';

interface IllustratedMessageProps {
  illustration: ReactNode;
  title: string;
  text?: string;
  /** Actions, shown below the text. */
  children?: ReactNode;
}

/** Centres itself in the free space of its parent. */
export function IllustratedMessage({
  illustration,
  title,
  text,
  children,
}: IllustratedMessageProps) {
  return (
    <View className={`grow items-center justify-center gap-2 ${illustration ? 'px-4 py-6' : ''}`}>
      {illustration}
      <AppText role="heading" size="section" weight="semibold" className="mt-3 text-center">
        {title}
      </AppText>
      {text !== undefined && (
        <AppText color="muted" className="text-center">
          {text}
        </AppText>
      )}
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
