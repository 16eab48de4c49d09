import type { FibreCode } from '@/stains/interfaces/care-label.interface';
import type {
  CleaningAgent,
  ColorCode,
  ItemCode,
  MaterialCode,
} from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { FabricAnswers } from '@/stains/interfaces/triage.interface';

// Written from the sources and importing no rule, so that it can disagree with the table in src.

type Row = CleaningAgent | 'water' | 'heat';

/** Y: allowed. T: after a spot test. N: never. */
type Rating = 'Y' | 'T' | 'N';

/** A blend may hold wool, silk or acetate, so it shares the column of unknown. */
const MATERIAL_COLUMNS: Record<MaterialCode, number> = {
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

const ITEM_COLUMNS: Record<ItemCode, number> = {
  washable: 0,
  upholstery: 1,
  carpet: 2,
  mattress: 3,
  waterproof: 4,
  down: 5,
  flame_resistant: 6,
  shoes: 7,
  cap: 8,
  soft_toy: 9,
};

const COLOR_COLUMNS: Record<ColorCode, number> = { white: 0, colored: 1, dark: 2 };

/** One character per column. */
// prettier-ignore
const RATINGS: Record<Row, { material: string; item: string; color: string }> = {
  water:             { material: 'YYYYYTYTT', item: 'YTYYYYYYYY', color: 'YYY' },
  heat:              { material: 'YYYYNNYYN', item: 'YNNNYYYNNN', color: 'YYY' },
  dish_soap:         { material: 'YYYYTTYTT', item: 'YTTTYYYYYY', color: 'YYY' },
  laundry_detergent: { material: 'YYYYNNYTN', item: 'YNNNYNYYYY', color: 'YYT' },
  enzyme_detergent:  { material: 'YYYYNNYTN', item: 'YNNNYNYYYY', color: 'YYT' },
  washing_powder:    { material: 'YYYYNNTNN', item: 'YNNNNNNNYY', color: 'YTN' },
  wool_wash:         { material: 'YYYYYTYTT', item: 'YTTTYYYYYY', color: 'YYY' },
  down_wash:         { material: 'YYYYTTYTT', item: 'YNNNYYYYYY', color: 'YYY' },
  bar_soap:          { material: 'TTTTNNNNN', item: 'YNNNNNNYYY', color: 'YYY' },
  prewash_remover:   { material: 'TTTTNNTNN', item: 'YNNNNNNNYY', color: 'YYY' },
  enzyme_cleaner:    { material: 'YYYYNNYTN', item: 'YTTTNNYYYY', color: 'YYY' },
  carpet_cleaner:    { material: 'TTTTTNTTT', item: 'NTTTNNNNNN', color: 'YYY' },
  vinegar:           { material: 'TTTTTNTTN', item: 'YTTTNNYYYY', color: 'YYY' },
  citric_acid:       { material: 'TTTTNNNNN', item: 'YTTNNNYYYY', color: 'YTN' },
  baking_soda:       { material: 'YYYYNNTNN', item: 'YTTTNNYYYY', color: 'YYY' },
  oxygen_bleach:     { material: 'TTTTNNTNN', item: 'YNNNNNNNYY', color: 'YTT' },
  peroxide:          { material: 'TTTNNNTNN', item: 'YNTNNNNNYY', color: 'YTN' },
  alcohol:           { material: 'TTTTTNTTN', item: 'YTTNNNYYYY', color: 'YYY' },
  acetone:           { material: 'TTTTNNTNN', item: 'YNNNNNYYYY', color: 'YYY' },
  glycerin:          { material: 'YYYYTTYTT', item: 'YTTTNNYYYY', color: 'YYY' },
  absorbent:         { material: 'YYYYYYYYY', item: 'YYYYNYNYYY', color: 'YYY' },
  dry_baking_soda:   { material: 'YYYYYYYYY', item: 'YYYYNYNYYY', color: 'YYY' },
  ice:               { material: 'YYYYYTYYT', item: 'YYYYYYYYYY', color: 'YYY' },
};

/** Elastane has no column: it follows the fibre that it is spun with. */
const MATERIAL_BY_FIBRE: Record<FibreCode, MaterialCode | null> = {
  cotton: 'cotton',
  linen: 'linen',
  polyester: 'polyester',
  polyamide: 'nylon',
  elastane: null,
  wool: 'wool',
  cashmere: 'wool',
  silk: 'silk',
  viscose: 'unknown',
  lyocell: 'unknown',
  acetate: 'unknown',
  acrylic: 'unknown',
  jute: 'unknown',
  leather: 'unknown',
  suede: 'unknown',
  fur: 'unknown',
  other: 'unknown',
};

/** Known fibres replace the material 'blend' or 'unknown', and add to any other. */
export function listMaterials({ material, fibres }: FabricAnswers): MaterialCode[] {
  const materials = fibres.map(fibre => MATERIAL_BY_FIBRE[fibre]).filter(code => code !== null);
  const isUnspecific = material === 'blend' || material === 'unknown';
  return isUnspecific && materials.length > 0 ? materials : materials.concat(material);
}

export function getRating(row: Row, fabric: FabricAnswers, color = fabric.color): Rating {
  const cells = listMaterials(fabric).map(code => RATINGS[row].material[MATERIAL_COLUMNS[code]]);
  cells.push(
    RATINGS[row].item[ITEM_COLUMNS[fabric.item]],
    RATINGS[row].color[COLOR_COLUMNS[color ?? 'colored']]
  );
  if (cells.includes('N')) {
    return 'N';
  }
  return cells.includes('T') ? 'T' : 'Y';
}

/** A color limits a product that is put on one spot, not one that is diluted in a wash. */
export function getStepAgentRating({ kind, cleaningAgent }: Step, fabric: FabricAnswers): Rating {
  if (cleaningAgent === null) {
    return 'Y';
  }
  return getRating(cleaningAgent, fabric, kind === 'wash' ? 'white' : fabric.color);
}

/** Washing powder and pre-wash remover may contain oxygen bleach. */
export const OXYGEN_BLEACH_PRODUCTS: CleaningAgent[] = [
  'oxygen_bleach',
  'washing_powder',
  'prewash_remover',
];
export const OXIDIZERS: CleaningAgent[] = [...OXYGEN_BLEACH_PRODUCTS, 'peroxide'];
export const ACIDS: CleaningAgent[] = ['vinegar', 'citric_acid'];
export const ALKALIS: CleaningAgent[] = ['bar_soap', 'baking_soda'];
export const SOLVENTS: CleaningAgent[] = ['alcohol', 'acetone'];
