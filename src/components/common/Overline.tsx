import { Text } from 'react-native';
import { useTextProps, type TextColor } from './AppText';

interface OverlineProps {
  text: string;
  color?: TextColor;
}

export function Overline({ text, color = 'muted' }: OverlineProps) {
  const textProps = useTextProps({
    role: 'heading',
    size: 'caption',
    weight: 'bold',
    color,
    className: 'uppercase tracking-[0.8px]',
  });
  return <Text {...textProps}>{text}</Text>;
}
