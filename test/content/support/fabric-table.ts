import type { CleaningAgent, MaterialCode } from '@/stains/interfaces/codes.interface';

type Row = CleaningAgent | 'cold_water' | 'warm_water';

/** A blend may hold wool, silk or acetate, so it shares the column of unknown. */
const COLUMN_INDEXES: Record<MaterialCode, number> = {
  cotton: 0,
  linen: 1,
  polyester: 2,
  nylon: 3,
  wool: 4,
  silk: 5,
  denim: 6,
  upholstery_removable_cover: 7,
  unknown: 8,
  blend: 8,
};

/** One character per column. docs/safety-rules.md has the same table with its reasons. */
const RATINGS: Record<Row, string> = {
  cold_water: 'YYYYYTYTT',
  warm_water: 'YYYYLNLLN',
  dish_soap: 'YYYYTTYTT',
  laundry_detergent: 'YYYYNNYTN',
  enzyme_detergent: 'YYYYNNYTN',
  wool_wash: 'YYYYYTYTT',
  bar_soap: 'TTTTNNNNN',
  oxygen_bleach: 'TTTTNNTNN',
  peroxide: 'TTTNNNTNN',
  vinegar: 'TTTTTNTTN',
  citric_acid: 'TTTTNNNNN',
  baking_soda: 'YYYYNNTNN',
  alcohol: 'TTTTTNTTN',
  acetone: 'TTTTNNNNN',
  glycerin: 'YYYYTTYTT',
  absorbent: 'YYYYYYYYY',
  ice: 'YYYYYTYYT',
};

/** Returns Y (allowed), T (after a spot test), L (if the care label allows) or N (never). */
export function getRating(row: Row, material: MaterialCode): string {
  return RATINGS[row][COLUMN_INDEXES[material]];
}
