import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  header: { classes: 'h-12 w-12 rounded-field bg-header-control', color: 'on-header' },
  outline: {
    classes: 'h-[54px] w-[54px] rounded-button border border-border',
    color: 'foreground',
  },
  plain: { classes: 'h-12 w-12', color: 'muted' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, onPress, variant = 'header' }: IconButtonProps) {
  const { classes, color } = VARIANTS[variant];
  return (
    <AppPressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center active:opacity-60 ${classes}`}
    >
      <Icon name={icon} color={color} size={24} maxScale={1.3} />
    </AppPressable>
  );
}
