import type { ItemCode, MaterialCode, Technique } from '@/stains/interfaces/codes.interface';

type Substitutes = Partial<Record<Technique, Technique>>;

const FURNISHING_SUBSTITUTES: Substitutes = {
  shake: 'vacuum',
  separate: 'leave',
  rinse: 'mist',
  soak: 'sponge',
  hand_wash: 'sponge',
  machine_wash: 'sponge',
  dry_flat: 'air_dry',
  tumble_dry: 'air_dry',
};

const ITEM_SUBSTITUTES: Partial<Record<ItemCode, Substitutes>> = {
  upholstery: FURNISHING_SUBSTITUTES,
  carpet: FURNISHING_SUBSTITUTES,
  mattress: FURNISHING_SUBSTITUTES,
  shoes: { tumble_dry: 'air_dry' },
  cap: { machine_wash: 'hand_wash', tumble_dry: 'air_dry' },
};

const MATERIAL_SUBSTITUTES: Partial<Record<MaterialCode, Substitutes>> = {
  wool: { air_dry: 'dry_flat', tumble_dry: 'dry_flat' },
  silk: { air_dry: 'dry_flat', tumble_dry: 'dry_flat' },
};

/** Returns technique, or its nearest equivalent when the picture would show harm to the item. */
export function getDrawnTechnique(
  technique: Technique,
  item: ItemCode,
  material: MaterialCode
): Technique {
  const substitutes = ITEM_SUBSTITUTES[item] ?? MATERIAL_SUBSTITUTES[material];
  return substitutes?.[technique] ?? technique;
}
