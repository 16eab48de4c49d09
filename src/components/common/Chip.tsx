import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const CHECK_GAP = 4;

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox' | 'button';
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** Replaces the check mark, as icon does. */
  leading?: ReactNode;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, role, selected, onPress, icon, leading, onLayout }: ChipProps) {
  const color = selected ? 'on-primary' : 'foreground';
  const stateClasses = selected ? 'border-primary bg-primary' : 'border-border bg-surface';
  const leadingElement = icon ? <Icon name={icon} color={color} size={16} /> : leading;
  const checkSize = 14 * useFontScale(1.5);
  // The check mark takes the space of the padding, so that selecting a chip moves no other chip.
  const checkPadding = 9 + (selected ? 0 : (checkSize + CHECK_GAP) / 2);
  const spacingStyle = leadingElement
    ? { gap: 6, paddingHorizontal: 14 }
    : { gap: CHECK_GAP, paddingHorizontal: checkPadding };
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      onLayout={onLayout}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center rounded-sheet border py-1 active:opacity-70 ${stateClasses}`}
      style={spacingStyle}
    >
      {leadingElement ??
        (selected && <Icon name="checkmark" color={color} size={checkSize} maxScale={1} />)}
      <AppText size="secondary" weight="semibold" color={color} className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
