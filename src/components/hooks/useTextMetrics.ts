import typeScale from '@/constants/type-scale.json';
import { useFontScale } from './useFontScale';

export type TextSize = keyof typeof typeScale;

/** On 3x screens Yoga can round a height of 44 to 43.99994, and iOS then omits the last line. */
const LINE_HEIGHT_EPSILON = 0.01;

/**
 * Returns the style of size at the system font scale, for text with allowFontScaling={false}.
 * Native scaling is unusable: Android applies maxFontSizeMultiplier to fontSize but not lineHeight.
 */
export function useTextMetrics(size: TextSize) {
  const { fontSize, lineHeight, maxScale } = typeScale[size];
  const scale = useFontScale(maxScale);
  return {
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale) - LINE_HEIGHT_EPSILON,
  };
}
