import type { MaterialCode } from './codes.interface';

/**
 * Each code also stands for its close relatives. polyamide: nylon. elastane: spandex, Lycra.
 * viscose: rayon, modal, cupro. acetate: triacetate. acrylic: modacrylic. wool: merino, mohair,
 * alpaca, angora. jute: sisal, seagrass.
 */
export const FIBRE_CODES = [
  'cotton',
  'linen',
  'polyester',
  'polyamide',
  'elastane',
  'viscose',
  'lyocell',
  'acetate',
  'acrylic',
  'wool',
  'cashmere',
  'silk',
  'jute',
  'leather',
  'suede',
  'fur',
  'other',
] as const;
export type FibreCode = (typeof FIBRE_CODES)[number];

export const WASH_INSTRUCTIONS = [
  'machine_wash',
  'gentle_cycle',
  'hand_wash',
  'do_not_wash',
  'dry_clean_only',
] as const;
export type WashInstruction = (typeof WASH_INSTRUCTIONS)[number];

/** Upholstery cleaning codes. W: water. WS: water or solvent. S: solvent only. X: vacuum only. */
export const COVER_CODES = ['W', 'WS', 'S', 'X'] as const;
type CoverCode = (typeof COVER_CODES)[number];

/** decidingFibre is non-null exactly for the reasons whose comment names it. */
type CareLabelReason =
  /** Stop: decidingFibre is leather, suede or fur, which only a specialist can clean. */
  | 'specialist_material'
  /** Stop: the label forbids washing, and every guide uses water. */
  | 'do_not_wash'
  /** Stop: the label allows dry cleaning only. */
  | 'dry_clean_only'
  /** Stop: cover code S or X allows no water. */
  | 'cover_no_water'
  /** Cover code W or WS allows water, so the cover guide applies. */
  | 'cover_washable'
  /** The cover guide could harm decidingFibre, so delicate is set. */
  | 'cover_sensitive_fibre'
  /** The label allows hand washing only, so delicate is set. */
  | 'hand_wash'
  /** decidingFibre is the only fibre, elastane aside, and has a guide of its own. */
  | 'main_fibre'
  /** decidingFibre is the most sensitive of several fibres; its guide is safe for the others. */
  | 'most_sensitive_fibre'
  /** Strong removers can harm decidingFibre, so the cautious blend or unknown guide applies. */
  | 'sensitive_fibre'
  /** fibres has 'other' or is empty, so a guide that is safe for any washable fibre applies. */
  | 'unknown_fibre';

export interface CareLabel {
  fibres: FibreCode[];
  washInstruction: WashInstruction | null;
  coverCode: CoverCode | null;
}

export interface CareLabelResult {
  material: MaterialCode;
  delicate: boolean;
  dryCleanOnly: boolean;
  reason: CareLabelReason;
  /** Never 'other'. */
  decidingFibre: FibreCode | null;
}
