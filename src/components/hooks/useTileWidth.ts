import { useColumnCount } from './useColumnCount';

export type TileWidth = `${number}%`;

/** Returns the width of a tile in a wrapping grid that spans the window between its gutters. */
export function useTileWidth(
  labels: string[],
  maxColumnCount: number,
  tileMargin?: number
): TileWidth {
  const columnCount = useColumnCount({ labels, maxColumnCount, tileMargin });
  // A row totals at most 99.99%, so that floating-point error cannot wrap its last tile.
  return `${Math.floor(9999 / columnCount) / 100}%`;
}
