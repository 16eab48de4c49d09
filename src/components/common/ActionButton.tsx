import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'on-primary' },
  lime: { classes: 'bg-lime', color: 'header' },
  tonal: { classes: 'bg-accent-fill', color: 'accent' },
  danger: { classes: 'bg-danger-fill', color: 'danger' },
  outline: { classes: 'border border-border bg-surface', color: 'foreground' },
  dashed: { classes: 'border border-dashed border-outline bg-surface', color: 'foreground' },
  plain: { classes: '', color: 'foreground' },
} as const;

const SIZES = {
  small: { classes: 'min-h-12', textSize: 'body' },
  medium: { classes: 'min-h-[54px]', textSize: 'body' },
  large: { classes: 'min-h-[60px]', textSize: 'section' },
} as const;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  disabled = false,
  className = '',
}: ActionButtonProps) {
  const { classes, color } = VARIANTS[variant];
  const stateClasses = disabled ? 'opacity-40' : '';
  return (
    <AppPressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70 ${classes} ${SIZES[size].classes} ${stateClasses} ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={20} />}
      <AppText
        size={SIZES[size].textSize}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
