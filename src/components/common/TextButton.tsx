import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Tone } from './tone';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: Tone | 'lime';
}

export function TextButton({ label, onPress, icon, color = 'accent' }: TextButtonProps) {
  return (
    <AppPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-12 min-w-12 flex-row items-center justify-end gap-3 active:opacity-60"
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText size="secondary" weight="semibold" color={color} className={icon ? 'flex-1' : ''}>
        {label}
      </AppText>
    </AppPressable>
  );
}
