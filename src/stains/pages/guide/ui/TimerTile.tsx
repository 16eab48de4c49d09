import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';

interface TimerTileProps {
  icon: IconName;
  label: string;
  /** Makes the tile a switch. */
  checked?: boolean;
  onPress: () => void;
}

/** A secondary timer control that shares a row with the main button. */
export function TimerTile({ icon, label, checked, onPress }: TimerTileProps) {
  const color = checked ? 'accent' : 'foreground';
  const stateClasses = checked ? 'border-accent bg-accent-fill' : 'border-border';
  return (
    <AppPressable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-[54px] min-w-[64px] items-center justify-center rounded-button border px-1.5 active:opacity-60 ${stateClasses}`}
    >
      <Icon name={icon} color={color} />
      <AppText size="tab" weight="medium" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}
