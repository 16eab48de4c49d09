import typeScale from '@/constants/type-scale.json';

/** Average advance width of a semibold Cyrillic or Latin letter in Onest, in em. */
const DEFAULT_LETTER_WIDTH_EM = 0.63;
/** Both screen gutters, less the negative margins of the grid. */
const GRID_MARGIN = 24;
const DEFAULT_TILE_MARGIN = 16;

export interface ColumnCountOptions {
  labels: string[];
  maxColumnCount: number;
  windowWidth: number;
  fontScale: number;
  /** Gap, border and padding of one tile. */
  tileMargin?: number;
  letterWidthEm?: number;
}

/** Returns the largest column count at which no word of labels has to break. */
export function getColumnCount({
  labels,
  maxColumnCount,
  windowWidth,
  fontScale,
  tileMargin = DEFAULT_TILE_MARGIN,
  letterWidthEm = DEFAULT_LETTER_WIDTH_EM,
}: ColumnCountOptions): number {
  const wordLengths = labels.flatMap(label => label.split(' ')).map(word => word.length);
  const fontSize = typeScale.label.fontSize * Math.min(fontScale, typeScale.label.maxScale);
  const tileWidth = Math.max(...wordLengths) * letterWidthEm * fontSize + tileMargin;
  const columnCount = Math.floor((windowWidth - GRID_MARGIN) / tileWidth);
  return Math.max(1, Math.min(columnCount, maxColumnCount));
}
