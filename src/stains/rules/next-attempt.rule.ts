import type { AttemptHistory, Case } from '@/stains/interfaces/case.interface';
import type { TreatedProduct } from '@/stains/interfaces/codes.interface';
import type { DraftOrigin, TriageDraft } from '@/stains/interfaces/triage.interface';
import {
  hasLoggedStep,
  listFailedAgents,
  listSkippedAgents,
  listUsedAgents,
  mayBeTumbleDried,
} from './case-log.rule';
import { listResidueProducts, listUserProducts } from './residue.rule';
import { isReactiveResidue } from './treated-products.rule';

/** An attempt without an outcome, or with the rinse-only guide, leaves the count as it is. */
function countUnchangedAttempts({ outcome, treatedWith, unchangedCount }: Case): number {
  if (outcome === null || isReactiveResidue(treatedWith)) {
    return unchangedCount;
  }
  return outcome === 'unchanged' ? unchangedCount + 1 : 0;
}

/** Returns what the attempt after stainCase copies from it. */
export function buildNextHistory(stainCase: Case): AttemptHistory {
  return {
    attemptNumber: stainCase.attemptNumber + 1,
    previousAgents: [...new Set([...stainCase.previousAgents, ...listUsedAgents(stainCase)])],
    previousFailedAgents: listFailedAgents(stainCase),
    previousSkippedAgents: listSkippedAgents(stainCase),
    previousProducts: listUserProducts(stainCase),
    unchangedCount: countUnchangedAttempts(stainCase),
  };
}

function getHistory(stainCase: Case): AttemptHistory {
  return {
    attemptNumber: stainCase.attemptNumber,
    previousAgents: stainCase.previousAgents,
    previousFailedAgents: stainCase.previousFailedAgents,
    previousSkippedAgents: stainCase.previousSkippedAgents,
    previousProducts: stainCase.previousProducts,
    unchangedCount: stainCase.unchangedCount,
  };
}

function buildOldStainDraft(stainCase: Case, treatedProducts: TreatedProduct[]): TriageDraft {
  return {
    ...stainCase.givenAnswers,
    fresh: false,
    heatExposed: stainCase.givenAnswers.heatExposed || mayBeTumbleDried(stainCase),
    treated: treatedProducts.length > 0,
    treatedProducts,
  };
}

/** True when no next attempt may start until the user has confirmed a full wash. */
export function needsWashConfirmation(stainCase: Case): boolean {
  return isReactiveResidue(stainCase.treatedWith);
}

/** An ordinary wash with nothing applied since is answered as 'soap'. */
export function buildNextAttemptDraft(stainCase: Case, isFullWashConfirmed: boolean): TriageDraft {
  return buildOldStainDraft(
    stainCase,
    isFullWashConfirmed ? ['soap'] : listResidueProducts(stainCase)
  );
}

/** The origin for "Try another round". */
export function buildNextAttemptOrigin(stainCase: Case, isFullWashConfirmed: boolean): DraftOrigin {
  return {
    prefill: buildNextAttemptDraft(stainCase, isFullWashConfirmed),
    previousAttempt: { caseId: stainCase.id, history: buildNextHistory(stainCase) },
  };
}

/** The origin for "Change answers": the same attempt, on a case without a logged step. */
export function buildCorrectionOrigin(stainCase: Case): DraftOrigin {
  const { id, givenAnswers, previousCaseId } = stainCase;
  return {
    prefill: givenAnswers,
    previousAttempt: { caseId: previousCaseId, history: getHistory(stainCase) },
    replacedCaseId: id,
  };
}

/** The origin for "Answer again". It begins another attempt only if this one has a logged step. */
export function buildRevisedOrigin(stainCase: Case): DraftOrigin {
  const nextOrigin = { ...buildNextAttemptOrigin(stainCase, false), replacedCaseId: stainCase.id };
  return hasLoggedStep(stainCase)
    ? nextOrigin
    : { ...buildCorrectionOrigin(stainCase), prefill: nextOrigin.prefill };
}
