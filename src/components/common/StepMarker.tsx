import { Text, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale';
import { useTextProps } from './AppText';
import { getGlyphBoxStyle } from './glyph-box';
import { Icon } from './Icon';

const DIAMETER = 28;
const MAX_SCALE = 1.5;

interface StepMarkerProps {
  stepNumber: number;
  status: 'done' | 'current' | 'upcoming';
}

export function StepMarker({ stepNumber, status }: StepMarkerProps) {
  const diameter = DIAMETER * useFontScale(MAX_SCALE);
  const numberProps = useTextProps({
    size: 'caption',
    weight: 'bold',
    color: status === 'current' ? 'on-primary' : 'muted',
    className: status === 'current' ? 'bg-primary' : 'bg-muted-fill',
    style: getGlyphBoxStyle(diameter),
  });
  if (status === 'done') {
    return (
      <View
        className="items-center justify-center rounded-full bg-lime"
        style={{ width: diameter, height: diameter }}
      >
        <Icon name="checkmark" color="header" size={17} maxScale={MAX_SCALE} />
      </View>
    );
  }
  return (
    <Text aria-hidden {...numberProps}>
      {stepNumber}
    </Text>
  );
}
