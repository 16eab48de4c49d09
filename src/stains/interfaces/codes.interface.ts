export const CAUSE_CODES = [
  'food',
  'drink',
  'grease',
  'protein',
  'ink',
  'cosmetic',
  'mud',
  'rust',
  'wax',
  'unknown_chemical',
  'mold',
  'fire_damage',
  'other',
] as const;
export type CauseCode = (typeof CAUSE_CODES)[number];

export const MATERIAL_CODES = [
  'cotton',
  'linen',
  'polyester',
  'nylon',
  'wool',
  'silk',
  'denim',
  'blend',
  'upholstery_removable_cover',
  'unknown',
] as const;
export type MaterialCode = (typeof MATERIAL_CODES)[number];

/** Ordered by risk, lowest first. */
export const TREATED_CODES = ['water', 'soap', 'commercial_remover', 'unknown', 'bleach'] as const;
export type TreatedCode = (typeof TREATED_CODES)[number];

export const STOP_REASONS = [
  'unknown_chemical',
  'dry_clean_only',
  'delicate',
  'mold',
  'fire_damage',
  'spot_test_failed',
  'user_stop',
  'no_safe_guide',
  'human_exposure',
] as const;
export type StopReason = (typeof STOP_REASONS)[number];

export type WarningCode = 'no_heat_drying' | 'rinse_first' | 'dryer_ignition';

export const STEP_KINDS = [
  'prepare',
  'spot_test',
  'apply',
  'rinse',
  'check',
  'wash',
  'dry',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const CLEANING_AGENTS = [
  'dish_soap',
  'laundry_detergent',
  'enzyme_detergent',
  'wool_wash',
  'bar_soap',
  'vinegar',
  'citric_acid',
  'baking_soda',
  'oxygen_bleach',
  'peroxide',
  'alcohol',
  'acetone',
  'glycerin',
  'absorbent',
  'ice',
] as const;
export type CleaningAgent = (typeof CLEANING_AGENTS)[number];
