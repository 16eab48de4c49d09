import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { useFontScale } from '../hooks/useFontScale';
import { usePalette, type ColorName } from '../hooks/usePalette';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  /** Limits how far size grows with the system font scale. Lower it in a fixed-size container. */
  maxScale?: number;
}

function IconComponent({ name, color = 'muted', size = 22, maxScale = 1.5 }: IconProps) {
  const colors = usePalette();
  const scale = useFontScale(maxScale);
  return <Ionicons aria-hidden name={name} size={size * scale} color={colors[color]} />;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(IconComponent);
