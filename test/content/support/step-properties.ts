import type { CleaningAgent, ItemCode, Technique } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { getRecordId } from '@/stains/rules/guide/step-ids';
import { content, stepRecords } from './bundled-content';
import type { Scenario } from './scenario';

export const FURNISHINGS: ItemCode[] = ['upholstery', 'carpet', 'mattress'];
export const UNLAUNDERED_ITEMS: ItemCode[] = [...FURNISHINGS, 'shoes'];

export const SATURATING_TECHNIQUES: Technique[] = ['rinse', 'soak', 'hand_wash', 'machine_wash'];
const WET_TECHNIQUES: Technique[] = [...SATURATING_TECHNIQUES, 'sponge', 'mist'];

/** Evaluates isMatch once for each record, and returns a predicate for the steps built from them. */
export function createStepMatcher(
  isMatch: (record: (typeof stepRecords)[number]) => boolean
): (step: Step) => boolean {
  const recordIds = new Set(stepRecords.filter(isMatch).map(record => record.id));
  return step => recordIds.has(getRecordId(step.id));
}

const isTestPatchRinse = createStepMatcher(({ id }) =>
  content.sharedSteps.testPatchRinse.includes(id)
);

export function isRinseOnly({ variantId }: Scenario): boolean {
  return variantId === content.sharedSteps.rinseOnly.id;
}

export function usesAgent({ cleaningAgent }: Step, agents: CleaningAgent[]): boolean {
  return cleaningAgent !== null && agents.includes(cleaningAgent);
}

/** A spot test applies nothing to the stain. */
export function appliesAgent(step: Step, agents: CleaningAgent[]): boolean {
  return !step.requiresSpotTest && usesAgent(step, agents);
}

export function appliesLiquidAgent({ requiresSpotTest, cleaningAgent }: Step): boolean {
  return (
    !requiresSpotTest &&
    cleaningAgent !== null &&
    cleaningAgent !== 'absorbent' &&
    cleaningAgent !== 'dry_baking_soda' &&
    cleaningAgent !== 'ice'
  );
}

export function wetsStain(step: Step): boolean {
  return (
    appliesLiquidAgent(step) || (WET_TECHNIQUES.includes(step.technique) && !isTestPatchRinse(step))
  );
}

/** A wash includes its own rinse. */
function rinsesStain(step: Step): boolean {
  return step.kind === 'wash' || (step.kind === 'rinse' && !isTestPatchRinse(step));
}

/** Returns the liquid agent that is on the stain after steps, or null. */
export function findUnrinsedAgent(steps: Step[]): CleaningAgent | null {
  const lastStep = steps.findLast(step => appliesLiquidAgent(step) || rinsesStain(step));
  return lastStep === undefined || lastStep.kind === 'wash' ? null : lastStep.cleaningAgent;
}

/** True after "yes" to the check that asks whether the soil comes from someone who is ill. */
export function isIllnessLaundry({ refit }: Scenario): boolean {
  const check = refit?.confirmedCheck;
  return check !== undefined && /\bill(ness)?\b/i.test(`${check.title.en} ${check.text.en}`);
}
