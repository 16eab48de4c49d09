import { useWindowDimensions } from 'react-native';
import { getColumnCount, type ColumnCountOptions } from '@/helpers/column-count.helper';

/** Returns the column count of a grid that spans the window between its gutters. */
export function useColumnCount(
  options: Omit<ColumnCountOptions, 'windowWidth' | 'fontScale'>
): number {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  return getColumnCount({ ...options, windowWidth, fontScale });
}
