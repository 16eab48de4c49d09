import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTextMetrics, type TextSize } from '../hooks/useTextMetrics';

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

/** Separates nested texts, which share one native view. */
export const LINE_BREAK = '\n';

export type TextColor = keyof typeof COLOR_CLASSES;

interface AppTextProps extends Omit<TextProps, 'onPress'> {
  size?: TextSize;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

/** Returns the props of a Text. Using it instead of AppText saves one render per text. */
export function useTextProps({
  size = 'body',
  weight = 'regular',
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: AppTextProps): TextProps {
  const metrics = useTextMetrics(size);
  return {
    allowFontScaling: false,
    className: `${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`,
    style: [metrics, style],
    ...textProps,
  };
}

function AppTextComponent(props: AppTextProps) {
  const textProps = useTextProps(props);
  return <Text {...textProps} />;
}

export const AppText = memo(AppTextComponent);
