import type { Case } from '@/stains/interfaces/case.interface';
import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { AwayAdvice, Content } from '@/stains/interfaces/content.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers, TriageDraft } from '@/stains/interfaces/triage.interface';
import { allowsRunningWater, isFurnishing, listLimitingMaterials } from './fabric.rule';
import { needsRinseFirst } from './treated-products.rule';
import { getDraftAnswers, isFabricUnanswered } from './triage-draft.rule';
import { getStainExtent } from './triage-form.rule';
import { evaluateTriage } from './triage.rule';

const WATER_SAFE_MATERIALS: MaterialCode[] = ['cotton', 'linen', 'polyester', 'nylon', 'denim'];

/** Away from home there is no spot test, so water needs a material in WATER_SAFE_MATERIALS. */
function isWaterSafe(fabric: FabricAnswers): boolean {
  return (
    allowsRunningWater(fabric) &&
    !fabric.delicate &&
    listLimitingMaterials(fabric).every(material => WATER_SAFE_MATERIALS.includes(material))
  );
}

/**
 * Returns null for a furnishing or a laundry problem, and for what must not wait: a stop entry or a
 * product to rinse out. isWaterSafeConfirmed counts only while draft names no fabric.
 */
export function findAwayAdvice(
  content: Content,
  stain: StainEntry,
  draft: TriageDraft,
  isWaterSafeConfirmed = false
): AwayAdvice | null {
  const isAssumedCotton = isWaterSafeConfirmed && isFabricUnanswered(draft);
  const answers = getDraftAnswers(isAssumedCotton ? { ...draft, material: 'cotton' } : draft);
  const isFurnishingOrWholeItem =
    isFurnishing(answers.item) || getStainExtent(content, stain.id) !== 'spot';
  if (stain.stopCause || isFurnishingOrWholeItem || needsRinseFirst(answers.treatedWith)) {
    return null;
  }
  const adviceId = stain.awayAdviceId ?? content.treatments[stain.treatmentId].awayAdviceId;
  const record = content.awayAdvice[adviceId];
  const hasGuide = evaluateTriage(content, { ...answers, stainId: stain.id }).kind === 'guide';
  if (!hasGuide && record.keepsWet) {
    return null;
  }
  return hasGuide && isWaterSafe(answers) ? record : record.withoutWater ?? record;
}

/** True when draft names no fabric, and naming one could change the advice. */
export function needsFabricAnswer(
  content: Content,
  stain: StainEntry,
  draft: TriageDraft
): boolean {
  return (
    isFabricUnanswered(draft) &&
    findAwayAdvice(content, stain, draft) !== findAwayAdvice(content, stain, draft, true)
  );
}

/** False once treatment has begun, in this attempt or an earlier one. */
export function isAwaitingTreatment({ guide, attemptNumber }: Case): boolean {
  return guide === null && attemptNumber === 1;
}

/** False when draft would stop, so that a reminder would have no guide to lead to. */
export function canSaveForLater(content: Content, draft: TriageDraft): boolean {
  return evaluateTriage(content, getDraftAnswers(draft)).kind === 'guide';
}
