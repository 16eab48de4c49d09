import type { Content, Variant } from '@/stains/interfaces/content.interface';
import type { Guide, Step, Supply } from '@/stains/interfaces/guide.interface';
import type { StainEntry, TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import { getClosingStepIndex, getFirstStageSteps } from './guide-steps.rule';
import { findStain } from './stain.rule';
import { getSelectableVariants } from './variant-selection.rule';

/** Validation restricts record ids to snake_case, so none contains the separator. */
const ID_SEPARATOR = '.';

export function getGuideId(stainId: string, variantId: string): string {
  return `${stainId}${ID_SEPARATOR}${variantId}`;
}

/** The first use of a step record keeps its id; later uses are `<id>.2`, `<id>.3` and so on. */
function buildSteps(content: Content, stepIds: string[]): Step[] {
  const useCounts = new Map<string, number>();
  return stepIds.map(stepId => {
    const record = content.steps[stepId];
    const useCount = (useCounts.get(stepId) ?? 0) + 1;
    useCounts.set(stepId, useCount);
    return {
      id: useCount === 1 ? stepId : `${stepId}${ID_SEPARATOR}${useCount}`,
      title: record.title,
      text: record.text,
      kind: record.kind,
      cleaningAgent: record.cleaningAgent,
      usesHeat: record.usesHeat,
      warnings: record.warningIds.map(id => content.warnings[id]),
      stopConditions: record.stopConditionIds.map(id => ({ id, ...content.stopConditions[id] })),
      timerSeconds: record.timerSeconds,
      requiresSpotTest: record.kind === 'spot_test',
    };
  });
}

/** Lists each supply once, the required ones first. steps[i] is built from stepIds[i]. */
function buildSupplies(content: Content, stepIds: string[], steps: Step[]): Supply[] {
  const getSupplyIds = (ids: string[]) => ids.flatMap(id => content.steps[id].supplyIds);
  const requiredIds = getSupplyIds([
    ...stepIds.slice(0, getFirstStageSteps(steps).length),
    ...stepIds.slice(getClosingStepIndex(steps)),
  ]);
  const supplyIds = new Set([...requiredIds, ...getSupplyIds(stepIds)]);
  return Array.from(supplyIds, id => ({
    id,
    ...content.supplies[id],
    optional: !requiredIds.includes(id),
  }));
}

export function buildGuide(content: Content, stain: TreatableStainEntry, variant: Variant): Guide {
  const steps = buildSteps(content, variant.stepIds);
  return {
    id: getGuideId(stain.id, variant.id),
    stainId: stain.id,
    materials: variant.materials,
    conditions: variant.conditions,
    immediateAction: content.immediateActions[stain.immediateActionId],
    supplies: buildSupplies(content, variant.stepIds, steps),
    steps,
    safeAlternativeGuideId:
      variant.alternativeId === null ? null : getGuideId(stain.id, variant.alternativeId),
    // A guide depends on both records, and the sum increases when either version does.
    version: content.treatments[stain.treatmentId].version + content.sharedVariants.version,
  };
}

/** The rinse-only variants, those of the treatment, then the safe alternatives that they refer to. */
function listVariants(content: Content, stain: TreatableStainEntry): Variant[] {
  const variants = getSelectableVariants(content, stain);
  const alternatives = content.sharedVariants.alternatives.filter(alternative =>
    variants.some(variant => variant.alternativeId === alternative.id)
  );
  return [...variants, ...alternatives];
}

/** Returns every guide of stain. A stop entry has none. */
export function buildGuides(content: Content, stain: StainEntry): Guide[] {
  if (stain.stopCause) {
    return [];
  }
  return listVariants(content, stain).map(variant => buildGuide(content, stain, variant));
}

/** Returns null if the stain or the variant of guideId is no longer in content. */
export function findGuide(content: Content, guideId: string): Guide | null {
  const [stainId] = guideId.split(ID_SEPARATOR);
  const stain = findStain(content, stainId);
  if (stain === null || stain.stopCause) {
    return null;
  }
  const variant = listVariants(content, stain).find(
    ({ id }) => getGuideId(stainId, id) === guideId
  );
  return variant === undefined ? null : buildGuide(content, stain, variant);
}
