import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow screen or with large text, where illustrations shrink or are hidden. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
