import { Text, type TextProps } from 'react-native';
import typeScale from '@/constants/type-scale.json';

const SIZE_CLASSES: Record<keyof typeof typeScale, string> = {
  display: 'text-display',
  timer: 'text-timer',
  title: 'text-title',
  lead: 'text-lead',
  toolbar: 'text-toolbar',
  subtitle: 'text-subtitle',
  section: 'text-section',
  body: 'text-body',
  secondary: 'text-secondary',
  label: 'text-label',
  caption: 'text-caption',
  tab: 'text-tab',
};

const WEIGHT_CLASSES = {
  regular: 'font-onest',
  medium: 'font-onest-medium',
  semibold: 'font-onest-semibold',
  bold: 'font-onest-bold',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  info: 'text-info',
  lime: 'text-lime',
  header: 'text-header',
  'on-primary': 'text-on-primary',
  'on-header': 'text-on-header',
  'on-header-muted': 'text-on-header-muted',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps) {
  return (
    <Text
      className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={typeScale[size].maxScale}
      {...textProps}
    />
  );
}
