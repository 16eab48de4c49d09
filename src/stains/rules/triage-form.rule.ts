import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type {
  MaterialChoice,
  SubmissionOverrides,
  TriageDraft,
} from '@/stains/interfaces/triage.interface';
import { getStain, isHazard } from './stain.rule';
import { getDraftFabric } from './triage-draft.rule';

/**
 * spot: a mark in one place.
 * whole_item: a change to all of an item, which has no age.
 * load: the same, but only of items that are laundered.
 */
export type StainExtent = 'spot' | 'whole_item' | 'load';

export const FABRIC_SWITCHES = ['dryCleanOnly', 'delicate'] as const;
export type FabricSwitch = (typeof FABRIC_SWITCHES)[number];

/** Keyed by treatment id. Every other treatment is for a spot. */
export const EXTENT_BY_TREATMENT: Record<string, StainExtent | undefined> = {
  dye_run_load: 'load',
  kitchen_towels: 'load',
  smelly_towels: 'load',
  washed_nappy: 'load',
  washed_tissue: 'load',
  greying: 'whole_item',
  musty_smell: 'whole_item',
  pet_hair: 'whole_item',
  pilling: 'whole_item',
  self_bleeding: 'whole_item',
  smelly_sportswear: 'whole_item',
  yellowing: 'whole_item',
};

// prettier-ignore
const TILES_BY_ITEM: Record<ItemCode, MaterialChoice[]> = {
  washable: [
    'cotton', 'polycotton', 'polyester', 'linen', 'denim', 'nylon', 'wool', 'silk',
    'blend', 'upholstery_removable_cover', 'unknown',
  ],
  upholstery: [
    'cotton', 'polycotton', 'polyester', 'linen', 'viscose', 'nylon', 'wool', 'silk',
    'leather', 'suede', 'unknown',
  ],
  carpet: ['synthetic', 'wool', 'cotton', 'viscose', 'jute', 'silk', 'unknown'],
  mattress: ['cotton', 'polycotton', 'polyester', 'viscose', 'wool', 'blend', 'unknown'],
  waterproof: ['cotton', 'polycotton', 'polyester', 'nylon', 'unknown'],
  down: ['cotton', 'polycotton', 'polyester', 'nylon', 'wool', 'blend', 'unknown'],
  flame_resistant: ['cotton', 'polycotton', 'polyester', 'denim', 'wool', 'blend', 'unknown'],
  shoes: ['cotton', 'polyester', 'nylon', 'wool', 'leather', 'suede', 'unknown'],
  cap: ['cotton', 'polycotton', 'polyester', 'denim', 'wool', 'blend', 'unknown'],
  soft_toy: ['cotton', 'polycotton', 'polyester', 'linen', 'wool', 'blend', 'unknown'],
};

export function getStainExtent(content: Content, stainId: string | null): StainExtent {
  const stain = stainId === null ? null : getStain(content, stainId);
  return (stain?.stopCause === false && EXTENT_BY_TREATMENT[stain.treatmentId]) || 'spot';
}

/** Returns the fabric tiles for item. selectedTile is always among them, because it still counts. */
export function listMaterialTiles(
  item: ItemCode,
  selectedTile: MaterialChoice | null
): MaterialChoice[] {
  const tiles = TILES_BY_ITEM[item];
  return selectedTile === null || tiles.includes(selectedTile) ? tiles : [...tiles, selectedTile];
}

/** Returns the switches that are on, and those that suit the item and are not decided by its label. */
export function listFabricSwitches(draft: TriageDraft): FabricSwitch[] {
  const fabric = getDraftFabric(draft);
  const canBeDelicate = fabric.item !== 'mattress' && fabric.item !== 'shoes';
  const isOffered = {
    dryCleanOnly: !fabric.dryCleanOnly,
    delicate: !fabric.delicate && canBeDelicate,
  };
  return FABRIC_SWITCHES.filter(field => draft[field] || isOffered[field]);
}

/**
 * An exposure cannot wait for a search result to be chosen, so it takes the stain from
 * namedStains, the entries that the typed text names: a hazard first.
 */
export function getExposureOverrides(namedStains: StainEntry[]): SubmissionOverrides {
  return { humanExposure: true, stainId: (namedStains.find(isHazard) ?? namedStains.at(0))?.id };
}
