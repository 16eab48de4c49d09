import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { listForbiddenAgents } from './guide-builder.rule';
import { findStain } from './stain.rule';

const MAX_EXAMPLE_COUNT = 6;

/** The examples that a product page can show, most common first. */
// prettier-ignore
export const EXAMPLE_STAIN_IDS = [
  'coffee', 'red_wine', 'cooking_oil', 'blood', 'tea', 'grass', 'tomato_sauce', 'sweat', 'berries',
  'butter', 'lipstick', 'foundation', 'sunscreen', 'general_rust', 'pet_urine', 'vomit', 'milk',
  'egg', 'deodorant', 'collar_soil', 'ballpoint_ink', 'permanent_marker', 'chocolate', 'mayonnaise',
  'motor_oil', 'general_mud', 'candle_wax', 'chewing_gum', 'tree_resin', 'nail_polish',
  'super_glue', 'rusty_water', 'limescale', 'fabric_softener', 'tar', 'musty_smell',
];

function listTreatableStains(content: Content, stainIds: string[]): TreatableStainEntry[] {
  return stainIds.flatMap(id => findStain(content, id) ?? []).filter(stain => !stain.stopCause);
}

/**
 * Counts the alternatives that precede agent, plus 1 after the first stage, or returns Infinity if
 * agent is unused. Later stages count equally: they are ordered by harshness, not by effect.
 */
function getAgentRank(content: Content, stain: TreatableStainEntry, agent: CleaningAgent): number {
  const ranks = content.treatments[stain.treatmentId].variants.flatMap(variant =>
    variant.stages.map(({ stepIds }, stageIndex) => {
      const agents = [...new Set(stepIds.flatMap(id => content.steps[id].cleaningAgent ?? []))];
      return agents.includes(agent) ? Math.min(stageIndex, 1) + agents.indexOf(agent) : Infinity;
    })
  );
  return Math.min(...ranks);
}

/** Returns those of EXAMPLE_STAIN_IDS with a stage that uses agent, earliest use first. */
export function listTreatedStains(content: Content, agent: CleaningAgent): TreatableStainEntry[] {
  return listTreatableStains(content, EXAMPLE_STAIN_IDS)
    .filter(stain => !listForbiddenAgents(content, stain).includes(agent))
    .map(stain => ({ stain, rank: getAgentRank(content, stain, agent) }))
    .filter(({ rank }) => rank !== Infinity)
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_EXAMPLE_COUNT)
    .map(({ stain }) => stain);
}

/** Returns every stain that agent sets or reacts with, those of EXAMPLE_STAIN_IDS first. */
export function listForbiddenStains(content: Content, agent: CleaningAgent): TreatableStainEntry[] {
  const stains = new Set([
    ...listTreatableStains(content, EXAMPLE_STAIN_IDS),
    ...content.stains.filter(stain => !stain.stopCause),
  ]);
  return [...stains].filter(stain => listForbiddenAgents(content, stain).includes(agent));
}
