import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, role, selected, onPress, icon }: ChipProps) {
  const color = selected ? 'on-primary' : 'foreground';
  const stateClasses = selected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-sheet border px-4 py-1 active:opacity-70 ${stateClasses}`}
    >
      {(icon || selected) && <Icon name={icon ?? 'checkmark'} color={color} size={16} />}
      <AppText size="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
