import { useWindowDimensions } from 'react-native';
import { getColumnCount } from '@/helpers/column-count.helper';

export type TileWidth = `${number}%`;

/** Returns the width of a tile in a wrapping grid that spans the window between its gutters. */
export function useTileWidth(
  labels: string[],
  maxColumnCount: number,
  tileMargin?: number
): TileWidth {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount({
    labels,
    maxColumnCount,
    windowWidth,
    fontScale,
    tileMargin,
  });
  // A row totals at most 99.99%, so that floating-point error cannot wrap its last tile.
  return `${Math.floor(9999 / columnCount) / 100}%`;
}
