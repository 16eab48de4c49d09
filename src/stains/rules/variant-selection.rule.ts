import type { Content, Variant } from '@/stains/interfaces/content.interface';
import type { GuideConditions } from '@/stains/interfaces/guide.interface';
import type { TreatableStainEntry } from '@/stains/interfaces/stain.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getHandlingMaterial } from './fabric.rule';

function matchesConditions(
  { fresh, treated, heat }: GuideConditions,
  answers: TriageAnswers
): boolean {
  const matches: Record<keyof GuideConditions, boolean> = {
    fresh: fresh === undefined || fresh === answers.fresh,
    treated: treated === undefined || treated.some(code => code === answers.treatedWith),
    heat: heat === undefined || heat === answers.heatExposed,
  };
  return Object.values(matches).every(Boolean);
}

function countConditions(variant: Variant): number {
  return Object.keys(variant.conditions).length;
}

/**
 * Returns the matching variant with the most condition keys. The first one wins a tie, so the
 * rinse-only variant outranks a heat or old one.
 */
export function selectVariant(
  content: Content,
  stain: TreatableStainEntry,
  answers: TriageAnswers
): Variant | null {
  const material = getHandlingMaterial(answers);
  const candidates = [
    content.sharedSteps.rinseOnly,
    ...content.treatments[stain.treatmentId].variants,
  ]
    .filter(variant => variant.materials?.includes(material) ?? true)
    .filter(variant => matchesConditions(variant.conditions, answers));
  const maxConditionCount = Math.max(...candidates.map(countConditions));
  return candidates.find(variant => countConditions(variant) === maxConditionCount) ?? null;
}
