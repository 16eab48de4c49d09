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

export interface CareLabel {
  fibres: FibreCode[];
  washInstruction: WashInstruction | null;
  coverCode: CoverCode | null;
}

export type CareLabelStopReason =
  | 'stop_stain'
  | 'specialist_material'
  | 'do_not_wash'
  | 'dry_clean_only'
  | 'cover_no_water'
  | 'delicate'
  | 'water_sensitive'
  | 'no_method';

export type CareLabelGuideReason =
  | 'rinse_only'
  | 'delicate_fabric'
  | 'sensitive_fibre'
  | 'unknown_fibre'
  | 'known_fibres';

/** What submitting a draft would lead to. It is 'open' while that depends on a missing stain. */
export type CareLabelResult =
  | { kind: 'stop'; reason: CareLabelStopReason }
  | { kind: 'guide'; reason: CareLabelGuideReason }
  | { kind: 'open'; reason: 'no_stain' };
