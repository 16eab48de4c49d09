import type { ReactNode } from 'react';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A picture before the label. */
  leading?: ReactNode;
}

export function Chip({ label, role, selected, onPress, icon, leading }: ChipProps) {
  const color = selected ? 'on-primary' : 'foreground';
  const stateClasses = selected ? 'border-primary bg-primary' : 'border-border bg-surface';
  // The check mark takes the space of the padding, so that selecting a chip moves no other chip.
  const selectionPadding = selected ? 'px-[9px]' : 'px-[18px]';
  const spacingClasses = icon ? 'gap-1.5 px-4' : `gap-[4px] ${selectionPadding}`;
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center rounded-sheet border py-1 active:opacity-70 ${spacingClasses} ${stateClasses}`}
    >
      {(icon || selected) && (
        <Icon name={icon ?? 'checkmark'} color={color} size={icon ? 16 : 14} />
      )}
      {leading}
      <AppText size="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
