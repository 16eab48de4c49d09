import type { TextStyle } from 'react-native';

/** Returns the style of a Text that centres an icon or a number in a square, by default a circle. */
export function getGlyphBoxStyle(size: number, borderRadius = size / 2): TextStyle {
  const roundedSize = Math.round(size);
  return {
    width: roundedSize,
    height: roundedSize,
    lineHeight: roundedSize,
    flexShrink: 0,
    textAlign: 'center',
    borderRadius,
    overflow: 'hidden',
  };
}
