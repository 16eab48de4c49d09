import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SectionHeading({ title, leading, trailing }: SectionHeadingProps) {
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <AppText role="heading" size="section" weight="bold" className="flex-1">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
