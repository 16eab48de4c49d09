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

/**
 * The "Already treated" chips. vinegar includes lemon juice, salt includes baking soda, and bleach
 * is any product with chlorine.
 */
export const TREATED_PRODUCTS = [
  'water',
  'soap',
  'commercial_remover',
  'vinegar',
  'salt',
  'peroxide',
  'alcohol',
  'bleach',
  'unknown',
] as const;
export type TreatedProduct = (typeof TREATED_PRODUCTS)[number];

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
  'washing_powder',
  'wool_wash',
  'down_wash',
  'bar_soap',
  'prewash_remover',
  'enzyme_cleaner',
  'carpet_cleaner',
  'vinegar',
  'citric_acid',
  'baking_soda',
  'oxygen_bleach',
  'peroxide',
  'alcohol',
  'acetone',
  'glycerin',
  'absorbent',
  'dry_baking_soda',
  'ice',
] as const;
export type CleaningAgent = (typeof CLEANING_AGENTS)[number];

/** 'washable' is clothes, bedding and anything else that takes an ordinary wash. */
export const ITEM_CODES = [
  'washable',
  'upholstery',
  'carpet',
  'mattress',
  'waterproof',
  'down',
  'flame_resistant',
  'shoes',
  'cap',
  'soft_toy',
] as const;
export type ItemCode = (typeof ITEM_CODES)[number];

export const COLOR_CODES = ['white', 'colored', 'dark'] as const;
export type ColorCode = (typeof COLOR_CODES)[number];

/** Names the illustration. Only rinse, soak, hand_wash and machine_wash wet an item through. */
export const TECHNIQUES = [
  'blot',
  'scrape',
  'brush',
  'shake',
  'tape',
  'vacuum',
  'erase',
  'shave',
  'separate',
  'leave',
  'protect',
  'ventilate',
  'read_label',
  'inspect',
  'spot_test',
  'apply',
  'sponge',
  'mist',
  'absorb',
  'freeze',
  'rinse',
  'soak',
  'hand_wash',
  'machine_wash',
  'weighted_towels',
  'air_dry',
  'dry_flat',
  'fan_dry',
  'tumble_dry',
] as const;
export type Technique = (typeof TECHNIQUES)[number];
