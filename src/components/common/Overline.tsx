import { AppText, type TextColor } from './AppText';

interface OverlineProps {
  text: string;
  color?: TextColor;
}

export function Overline({ text, color = 'muted' }: OverlineProps) {
  return (
    <AppText
      role="heading"
      size="caption"
      weight="bold"
      color={color}
      className="uppercase tracking-[0.8px]"
    >
      {text}
    </AppText>
  );
}
