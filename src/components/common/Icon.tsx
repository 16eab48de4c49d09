import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { usePalette, type ColorName } from '../hooks/usePalette';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

function IconComponent({ name, color = 'muted', size = 22 }: IconProps) {
  const colors = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(IconComponent);
