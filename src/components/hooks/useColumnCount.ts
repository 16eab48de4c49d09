import { useWindowDimensions } from 'react-native';
import { getColumnCount } from '@/helpers/column-count.helper';

/** Returns the column count of a grid that spans the window between its gutters. */
export function useColumnCount(
  labels: string[],
  maxColumnCount: number,
  tileMargin?: number
): number {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return getColumnCount({ labels, maxColumnCount, windowWidth, fontScale, tileMargin });
}
