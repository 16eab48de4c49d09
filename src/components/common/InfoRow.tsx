import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { AppText } from './AppText';

export interface InfoRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown beside the text, or below it in the compact layout. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function InfoRow({ leading, title, subtitle, badge, trailing }: InfoRowProps) {
  const isCompact = useCompactLayout();
  return (
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <AppText weight="semibold">{title}</AppText>
        {subtitle !== undefined && (
          <AppText size="secondary" color="muted">
            {subtitle}
          </AppText>
        )}
        {isCompact && badge && <View className="mt-1 flex-row">{badge}</View>}
      </View>
      {!isCompact && badge}
      {trailing}
    </View>
  );
}
