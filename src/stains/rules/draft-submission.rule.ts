import type { MaterialCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type {
  DraftOrigin,
  SubmissionOverrides,
  TriageDraft,
} from '@/stains/interfaces/triage.interface';
import { listLimitingMaterials } from './fabric.rule';
import { FIRST_ATTEMPT, type NewCaseInput } from './new-case.rule';
import { getStain, isGeneralStain, UNKNOWN_STAIN_ID } from './stain.rule';
import { EMPTY_DRAFT, getDraftAnswers, getDraftFabric, getDraftItem } from './triage-draft.rule';

type AttemptLink = Pick<NewCaseInput, 'previousCaseId' | 'history'>;

interface Submission {
  caseId: string;
  origin: DraftOrigin;
  draft: TriageDraft;
  overrides?: SubmissionOverrides;
}

/** True when stain is a less specific name for otherStain. */
function includesStain(stain: StainEntry, otherStain: StainEntry): boolean {
  const coversCause = stain.cause === otherStain.cause || stain.cause === 'other';
  return stain.id === UNKNOWN_STAIN_ID || (isGeneralStain(stain) && coversCause);
}

function isSameStain(content: Content, previousDraft: TriageDraft, draft: TriageDraft): boolean {
  const previousStain = getStain(content, getDraftAnswers(previousDraft).stainId);
  const stain = getStain(content, getDraftAnswers(draft).stainId);
  return (
    previousStain === stain ||
    includesStain(previousStain, stain) ||
    includesStain(stain, previousStain)
  );
}

function listKnownMaterials(draft: TriageDraft): MaterialCode[] {
  return listLimitingMaterials(getDraftFabric(draft)).filter(
    material => material !== 'blend' && material !== 'unknown'
  );
}

/** Reading the label, or naming more or fewer of the fibres, does not make it another item. */
function isSameItem(previousDraft: TriageDraft, draft: TriageDraft): boolean {
  if (getDraftItem(previousDraft) !== getDraftItem(draft)) {
    return false;
  }
  if (previousDraft.careLabel === null && previousDraft.material === draft.material) {
    return true;
  }
  const previousMaterials = listKnownMaterials(previousDraft);
  const materials = listKnownMaterials(draft);
  return (
    previousMaterials.every(material => materials.includes(material)) ||
    materials.every(material => previousMaterials.includes(material))
  );
}

/**
 * Returns the previous attempt of origin while draft describes the same stain on the same item.
 * Another stain on that item is a first attempt, but still excludes the agents that the item failed.
 */
function getAttemptLink(
  content: Content,
  { prefill, previousAttempt }: DraftOrigin,
  draft: TriageDraft
): AttemptLink {
  const previousDraft = { ...EMPTY_DRAFT, ...prefill };
  if (previousAttempt === undefined || !isSameItem(previousDraft, draft)) {
    return { previousCaseId: null, history: FIRST_ATTEMPT };
  }
  const { caseId, history } = previousAttempt;
  if (isSameStain(content, previousDraft, draft)) {
    return { previousCaseId: caseId, history };
  }
  const { previousFailedAgents } = history;
  return { previousCaseId: null, history: { ...FIRST_ATTEMPT, previousFailedAgents } };
}

export function buildCaseInput(content: Content, submission: Submission): NewCaseInput {
  const { stainId = submission.draft.stainId, humanExposure = false } = submission.overrides ?? {};
  const draft = { ...submission.draft, stainId };
  return {
    id: submission.caseId,
    draft,
    humanExposure,
    ...getAttemptLink(content, submission.origin, draft),
  };
}
