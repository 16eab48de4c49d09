import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { getCellStyle } from './CardGrid';
import { Icon } from './Icon';
import { InfoRow } from './InfoRow';

interface RadioCardProps {
  layout: 'tile' | 'row';
  /** The column count of the CardGrid that contains a 'tile'. */
  columnCount?: number;
  illustration: ReactNode;
  label: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
}

export function RadioCard({
  layout,
  columnCount = 1,
  illustration,
  label,
  hint,
  selected,
  onPress,
}: RadioCardProps) {
  const layoutClasses = layout === 'tile' ? 'items-center px-0.5 py-2.5' : 'p-2.5';
  const stateClasses = selected ? 'border-primary bg-accent-fill' : 'border-border bg-surface';
  return (
    <AppPressable
      role="radio"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={selected}
      onPress={onPress}
      className={`rounded-card border-[1.5px] active:opacity-70 ${layoutClasses} ${stateClasses}`}
      style={layout === 'tile' ? getCellStyle(columnCount) : undefined}
    >
      {layout === 'row' ? (
        <InfoRow leading={illustration} title={label} subtitle={hint} />
      ) : (
        <>
          {illustration}
          <AppText size="label" weight="semibold" className="mt-1.5 text-center">
            {label}
          </AppText>
          {hint !== undefined && (
            <AppText size="caption" color="muted" className="text-center">
              {hint}
            </AppText>
          )}
        </>
      )}
      {selected && (
        <View className="absolute -right-1 -top-1 h-[22px] w-[22px] items-center justify-center rounded-full bg-primary">
          <Icon name="checkmark" color="on-primary" size={15} />
        </View>
      )}
    </AppPressable>
  );
}
