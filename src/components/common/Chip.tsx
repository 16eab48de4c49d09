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
  /** Replaces the check mark, as icon does. */
  leading?: ReactNode;
}

export function Chip({ label, role, selected, onPress, icon, leading }: ChipProps) {
  const color = selected ? 'on-primary' : 'foreground';
  const stateClasses = selected ? 'border-primary bg-primary' : 'border-border bg-surface';
  const leadingElement = icon ? <Icon name={icon} color={color} size={16} /> : leading;
  // The check mark takes the space of the padding, so that selecting a chip moves no other chip.
  const selectionPadding = selected ? 'px-[9px]' : 'px-[18px]';
  const spacingClasses = leadingElement ? 'gap-1.5 px-3.5' : `gap-[4px] ${selectionPadding}`;
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center rounded-sheet border py-1 active:opacity-70 ${spacingClasses} ${stateClasses}`}
    >
      {leadingElement ?? (selected && <Icon name="checkmark" color={color} size={14} />)}
      <AppText size="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
