import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content, StepRecord, Variant } from '@/stains/interfaces/content.interface';
import type { GuideConditions } from '@/stains/interfaces/guide.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';

const DELICATE_FABRIC_AGENTS: CleaningAgent[] = ['dish_soap', 'wool_wash', 'ice', 'absorbent'];

/** Returns the variants in tie-break order: a rinse-only variant outranks a heat or old one. */
export function getSelectableVariants(content: Content, stain: TreatableStainEntry): Variant[] {
  return [...content.sharedVariants.rinseOnly, ...content.treatments[stain.treatmentId].variants];
}

function matchesConditions(conditions: GuideConditions, answers: TriageAnswers): boolean {
  const { fresh, treated, heat } = conditions;
  return (
    (fresh === undefined || fresh === answers.fresh) &&
    (treated === undefined || treated.some(code => code === answers.treatedWith)) &&
    (heat === undefined || heat === answers.heatExposed)
  );
}

function isStepAllowed(step: StepRecord, answers: TriageAnswers): boolean {
  if (step.usesHeat && (answers.heatExposed || answers.delicate)) {
    return false;
  }
  if (answers.delicate && step.cleaningAgent !== null) {
    return DELICATE_FABRIC_AGENTS.includes(step.cleaningAgent);
  }
  return true;
}

/** Applies the material, condition, heat and delicate rules. */
export function isVariantAllowed(
  content: Content,
  variant: Variant,
  answers: TriageAnswers
): boolean {
  return (
    variant.materials.includes(answers.material) &&
    matchesConditions(variant.conditions, answers) &&
    variant.stepIds.every(id => isStepAllowed(content.steps[id], answers))
  );
}

function countConditions(variant: Variant): number {
  return Object.keys(variant.conditions).length;
}

/** Returns the allowed variant with the most condition keys. The first one wins a tie. */
export function selectVariant(
  content: Content,
  stain: TreatableStainEntry,
  answers: TriageAnswers
): Variant | null {
  const candidates = getSelectableVariants(content, stain).filter(variant =>
    isVariantAllowed(content, variant, answers)
  );
  const maxConditionCount = Math.max(...candidates.map(countConditions));
  return candidates.find(variant => countConditions(variant) === maxConditionCount) ?? null;
}
