import { TREATED_CODES, type TreatedCode } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type {
  DraftResolution,
  TriageAnswers,
  TriageDraft,
  TriageQuestion,
} from '@/stains/interfaces/triage.interface';
import { getGeneralStainId, getStain } from './stain.rule';
import { findFabricStopReason } from './triage.rule';

export const EMPTY_DRAFT: TriageDraft = {
  stainId: null,
  material: null,
  dryCleanOnly: false,
  delicate: false,
  fresh: true,
  treated: false,
  treatedCodes: [],
  heatExposed: false,
  humanExposure: false,
};

export function getHighestRiskCode(codes: TreatedCode[]): TreatedCode | null {
  const codesByRisk = TREATED_CODES.filter(code => codes.includes(code));
  return codesByRisk.at(-1) ?? null;
}

/** Returns the first unanswered question in form order. */
function findMissingQuestion(draft: TriageDraft): TriageQuestion | null {
  if (draft.stainId === null) {
    return 'cause';
  }
  if (draft.material === null) {
    return 'material';
  }
  if (draft.treated && draft.treatedCodes.length === 0) {
    return 'treated';
  }
  return null;
}

/** Returns the draft that pre-fills Triage with answers. */
export function buildDraft(answers: TriageAnswers): TriageDraft {
  const { stainId, material, dryCleanOnly, delicate, fresh, treatedWith, heatExposed } = answers;
  return {
    stainId,
    material,
    dryCleanOnly,
    delicate,
    fresh,
    treated: treatedWith !== null,
    treatedCodes: treatedWith === null ? [] : [treatedWith],
    heatExposed,
    humanExposure: false,
  };
}

/** Returns the answers of draft, with the cautious value in place of each missing one. */
export function getDraftAnswers(draft: TriageDraft): TriageAnswers {
  return {
    stainId: draft.stainId ?? getGeneralStainId('other'),
    material: draft.material ?? 'unknown',
    dryCleanOnly: draft.dryCleanOnly,
    delicate: draft.delicate,
    fresh: draft.fresh,
    treatedWith: draft.treated ? getHighestRiskCode(draft.treatedCodes) ?? 'unknown' : null,
    heatExposed: draft.heatExposed,
  };
}

/** A draft may lack answers only when a stop is certain. */
export function resolveDraft(content: Content, draft: TriageDraft): DraftResolution {
  const answers = getDraftAnswers(draft);
  const isStopCertain =
    draft.humanExposure ||
    getStain(content, answers.stainId).stopCause ||
    findFabricStopReason(answers) !== null;
  const missingQuestion = findMissingQuestion(draft);
  if (missingQuestion !== null && !isStopCertain) {
    return { status: 'incomplete', missingQuestion };
  }
  return { status: 'complete', answers };
}
