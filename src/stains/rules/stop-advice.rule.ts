import type { LocalText } from '@/interfaces/locale.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { ItemCode, StopReason } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { FabricAnswers, TriageDraft } from '@/stains/interfaces/triage.interface';
import { listUnrevertedEntries } from './case-log.rule';
import { findFabricStopReason, hasSpecialistFibre, isFurnishing } from './fabric.rule';
import { getFirstAid, isHazard } from './stain.rule';
import { getDraftFabric } from './triage-draft.rule';

/** A StopReason, or the more exact cause where several causes share one reason. */
export type StopTopic =
  | StopReason
  | 'hazard'
  | 'damage'
  | 'dry_method'
  | 'specialist_material'
  | 'solvent_only'
  | 'vacuum_only'
  | 'no_water'
  | 'wipe_only'
  | 'water_sensitive_fibre';

/** The noGuideAdvice of these needs no liquid, so it also suits a fabric that forbids water. */
const DRY_TREATMENT_IDS = ['pet_hair', 'pilling', 'washed_nappy', 'washed_tissue'];

const RESTRAINT_CHECK_ID = 'check_restraint';

/** Returns 'dry_clean_only' only if the user said so about an item that a dry cleaner can take. */
function getNoWaterTopic(draft: TriageDraft): StopTopic {
  const { item, fibres } = getDraftFabric(draft);
  if (hasSpecialistFibre(fibres)) {
    return 'specialist_material';
  }
  if (draft.careLabel?.coverCode === 'X') {
    return 'vacuum_only';
  }
  if (draft.careLabel?.coverCode === 'S') {
    return 'solvent_only';
  }
  const isStated = draft.dryCleanOnly || draft.careLabel?.washInstruction === 'dry_clean_only';
  if (isStated && !isFurnishing(item)) {
    return 'dry_clean_only';
  }
  return item === 'waterproof' ? 'wipe_only' : 'no_water';
}

export function isDamage(stain: StainEntry): boolean {
  return stain.stopCause && stain.stopKind === 'damage';
}

export function isDiscardOnly(stain: StainEntry): boolean {
  return stain.stopCause && stain.discardOnly === true;
}

function hasDryMethod(stain: StainEntry | null): boolean {
  return stain?.stopCause === false && DRY_TREATMENT_IDS.includes(stain.treatmentId);
}

/** stain is null when the content does not have the entry. */
export function getStopTopic(
  stain: StainEntry | null,
  reason: StopReason,
  draft: TriageDraft
): StopTopic {
  const isFabricStop = findFabricStopReason(getDraftFabric(draft)) === reason;
  if (isFabricStop && hasDryMethod(stain)) {
    return 'dry_method';
  }
  if (reason === 'dry_clean_only') {
    return getNoWaterTopic(draft);
  }
  if (reason === 'fire_damage' && stain !== null && isDamage(stain)) {
    return 'damage';
  }
  if (reason !== 'no_safe_guide') {
    return reason;
  }
  if (stain?.stopCause) {
    return stain.stopKind === 'professional' ? reason : stain.stopKind;
  }
  return isFabricStop ? 'water_sensitive_fibre' : reason;
}

/** Returns the content's own explanation, or null when the general text for topic applies. */
export function findStopExplanation(
  content: Content,
  stain: StainEntry,
  topic: StopTopic,
  item: ItemCode
): LocalText | null {
  const { advice, noGuideAdvice } = getFirstAid(content, stain, item);
  if (stain.stopCause) {
    return advice;
  }
  return topic === 'no_safe_guide' || topic === 'dry_method' ? noGuideAdvice : null;
}

/**
 * 'possible' is a chemical stop, which shows the notice unasked. reason may not be stored yet,
 * because the advice does not wait for the write.
 */
export function getExposureStatus(
  stainCase: Case,
  stain: StainEntry,
  reason: StopReason
): 'confirmed' | 'possible' | 'none' {
  if (stainCase.humanExposure || reason === 'human_exposure') {
    return 'confirmed';
  }
  return reason === 'unknown_chemical' || isHazard(stain) ? 'possible' : 'none';
}

/** Selects the wording for item: a furnishing stays where it is, and a professional comes to it. */
export function getItemGroup(item: ItemCode): 'furnishing' | 'portable' {
  return isFurnishing(item) ? 'furnishing' : 'portable';
}

/** Returns item if ordinary dry cleaning can harm it, or residue can make it unsafe to use. */
export function findItemCaution({
  item,
  fibres,
}: FabricAnswers): 'upholstery' | 'waterproof' | 'down' | 'flame_resistant' | 'soft_toy' | null {
  if (item === 'waterproof' || item === 'down') {
    // Their caution asks for wet cleaning, which ruins these fibres.
    return hasSpecialistFibre(fibres) ? null : item;
  }
  return item === 'upholstery' || item === 'flame_resistant' || item === 'soft_toy' ? item : null;
}

/** The caution of upholstery is about seat belts, so it is omitted once the user rules one out. */
export function isItemCautionRelevant({ log }: Case): boolean {
  return !listUnrevertedEntries(log).some(
    ({ type, stepId }) => type === 'step_completed' && stepId === RESTRAINT_CHECK_ID
  );
}
