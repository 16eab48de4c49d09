import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { listForbiddenAgents } from './guide-builder.rule';
import { findStain } from './stain.rule';

/** The stains for which each agent matters most. A test checks that their treatments use it. */
export const EXAMPLE_STAIN_IDS: Record<CleaningAgent, string[]> = {
  laundry_detergent: ['coffee', 'red_wine', 'tea', 'berries', 'general_mud', 'cooking_oil'],
  enzyme_detergent: ['blood', 'grass', 'sweat', 'milk', 'egg', 'chocolate'],
  dish_soap: ['cooking_oil', 'butter', 'tomato_sauce', 'lipstick', 'foundation', 'motor_oil'],
  washing_powder: ['general_mud', 'cooking_oil', 'tomato_sauce', 'sweat', 'collar_soil'],
  wool_wash: ['coffee', 'red_wine', 'tea', 'blood', 'milk', 'sweat'],
  down_wash: ['collar_soil', 'sweat', 'general_mud', 'foundation', 'coffee'],
  bar_soap: ['collar_soil', 'general_mud', 'blood', 'cooking_oil', 'fabric_softener'],
  prewash_remover: [
    'cooking_oil',
    'tomato_sauce',
    'lipstick',
    'foundation',
    'collar_soil',
    'chocolate',
  ],
  enzyme_cleaner: ['pet_urine', 'vomit', 'blood', 'milk', 'sweat'],
  carpet_cleaner: ['red_wine', 'coffee', 'cooking_oil', 'tomato_sauce', 'lipstick', 'pet_vomit'],
  vinegar: ['limescale', 'deodorant', 'coffee', 'tea', 'pet_urine', 'musty_smell'],
  citric_acid: ['general_rust', 'rusty_water', 'limescale', 'sunscreen'],
  baking_soda: ['sweat', 'musty_smell', 'pet_urine', 'vomit'],
  oxygen_bleach: ['red_wine', 'coffee', 'tea', 'berries', 'tomato_sauce', 'sweat'],
  peroxide: ['blood', 'red_wine', 'berries', 'coffee', 'tea'],
  alcohol: ['ballpoint_ink', 'permanent_marker', 'tree_resin', 'grass', 'lipstick'],
  acetone: ['nail_polish', 'super_glue'],
  glycerin: ['coffee', 'tea', 'red_wine', 'berries', 'tomato_sauce'],
  absorbent: ['cooking_oil', 'butter', 'motor_oil', 'sunscreen'],
  dry_baking_soda: ['musty_smell'],
  ice: ['chewing_gum', 'candle_wax', 'tree_resin', 'tar'],
};

function listTreatableStains(content: Content, stainIds: string[]): TreatableStainEntry[] {
  return stainIds.flatMap(id => findStain(content, id) ?? []).filter(stain => !stain.stopCause);
}

export function listTreatedStains(content: Content, agent: CleaningAgent): TreatableStainEntry[] {
  return listTreatableStains(content, EXAMPLE_STAIN_IDS[agent]);
}

/** Returns every stain that agent sets or reacts with, those of EXAMPLE_STAIN_IDS first. */
export function listForbiddenStains(content: Content, agent: CleaningAgent): TreatableStainEntry[] {
  const stains = new Set([
    ...listTreatableStains(content, Object.values(EXAMPLE_STAIN_IDS).flat()),
    ...content.stains.filter(stain => !stain.stopCause),
  ]);
  return [...stains].filter(stain => listForbiddenAgents(content, stain).includes(agent));
}
