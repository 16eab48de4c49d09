import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../common/AppText';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  titleSize?: 'toolbar' | 'title';
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Squares the bottom corners, because the hero of a ScreenScroll continues the header. */
  aboveHero?: boolean;
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  titleSize = 'toolbar',
  leading,
  trailing,
  aboveHero = false,
  children,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const shapeClasses = aboveHero ? 'pb-2' : 'rounded-b-sheet pb-3';
  return (
    <View className={`bg-header px-4 ${shapeClasses}`} style={{ paddingTop: insets.top }}>
      <View className="mt-2 min-h-12 flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          {title !== undefined && (
            <AppText role="heading" size={titleSize} weight="bold" color="on-header">
              {title}
            </AppText>
          )}
          {subtitle !== undefined && (
            <AppText size="subtitle" color="on-header-muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children && <View className="pb-1 pt-2.5">{children}</View>}
    </View>
  );
}
