import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { getHandlingMaterial } from '../fabric.rule';
import { usesLiquid } from '../step-limits.rule';
import { isWaterTest } from './expand-steps';
import type { GuideContext } from './guide-context.interface';
import { getRecordId } from './step-ids';

/** Clothes of these handling materials are often tailored or labelled "do not wash". */
const GARMENT_STOP_MATERIALS: MaterialCode[] = ['wool', 'silk', 'blend', 'unknown'];

export function hasNoWaterStop({ stopConditions }: Step): boolean {
  return stopConditions.some(({ reason }) => reason === 'dry_clean_only');
}

/**
 * Adds sharedSteps.garmentStopIds to the dry step before the first liquid, so that an unwashable
 * garment still gets the dry steps. If that step is kept, the liquid step has them unless urgent.
 */
export function addGarmentStops(
  { content, answers, progress }: GuideContext,
  steps: Step[]
): Step[] {
  const needsStops =
    answers.item === 'washable' && GARMENT_STOP_MATERIALS.includes(getHandlingMaterial(answers));
  if (!needsStops || steps.some(hasNoWaterStop)) {
    return steps;
  }
  const liquidFlags = steps.map(step => usesLiquid(step) || isWaterTest(step));
  const targetIndex = steps.findIndex(
    (step, index) =>
      index >= progress.keptSteps.length &&
      !content.steps[getRecordId(step.id)].urgent &&
      (liquidFlags[index] || liquidFlags[index + 1])
  );
  const stops = content.sharedSteps.garmentStopIds.map(id => ({
    id,
    ...content.stopConditions[id],
  }));
  return steps.map((step, index) =>
    index === targetIndex ? { ...step, stopConditions: [...step.stopConditions, ...stops] } : step
  );
}
