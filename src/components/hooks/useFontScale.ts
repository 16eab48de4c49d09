import { useWindowDimensions } from 'react-native';

/** Returns the system font scale, limited to maxScale, for graphics that grow with the text. */
export function useFontScale(maxScale: number): number {
  return Math.min(useWindowDimensions().fontScale, maxScale);
}
