import type { Case } from '@/stains/interfaces/case.interface';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { isRinseOnlyGuide } from './guide-kind.rule';
import { getResidueCode } from './residue.rule';
import { buildDraft } from './triage-draft.rule';
import { isReactiveResidue } from './triage.rule';

interface OutcomeAdvice {
  next: 'none' | 'next_attempt' | 'professional' | 'stop';
  hasIgnitionWarning: boolean;
}

function buildOldStainDraft(stainCase: Case, treatedWith: TreatedCode | null): TriageDraft {
  return buildDraft({ ...stainCase, fresh: false, treatedWith });
}

/** True when the next attempt is rinse-only unless the user confirms a full wash. */
export function needsWashConfirmation(stainCase: Case): boolean {
  return isReactiveResidue(getResidueCode(stainCase));
}

/** An ordinary wash with nothing applied since is answered as 'soap'. */
export function buildNextAttemptDraft(stainCase: Case, isFullWashConfirmed: boolean): TriageDraft {
  return buildOldStainDraft(stainCase, isFullWashConfirmed ? 'soap' : getResidueCode(stainCase));
}

/** The draft for "Answer again". The agent of an unfinished step counts as applied. */
export function buildRevisedDraft(stainCase: Case): TriageDraft {
  return buildOldStainDraft(stainCase, getResidueCode(stainCase));
}

/** False for an attempt without an outcome or with a rinse-only guide. */
function isFullTreatment({ outcome, guide }: Case): boolean {
  const isRinseOnly = guide !== null && isRinseOnlyGuide(guide);
  return outcome !== null && !isRinseOnly;
}

function getNextAction(stainCase: Case, earlierAttempts: Case[]): OutcomeAdvice['next'] {
  const { outcome } = stainCase;
  if (outcome === null || outcome === 'removed') {
    return 'none';
  }
  if (outcome === 'worse') {
    return 'stop';
  }
  const previousOutcome = earlierAttempts.filter(isFullTreatment).at(-1)?.outcome;
  const isUnchangedTwice =
    isFullTreatment(stainCase) && outcome === 'unchanged' && previousOutcome === 'unchanged';
  // After a failed spot test, another attempt would offer the agent that failed it.
  return isUnchangedTwice || stainCase.usesAlternative ? 'professional' : 'next_attempt';
}

/** earlierAttempts is ordered oldest first. */
export function getOutcomeAdvice(stainCase: Case, earlierAttempts: Case[]): OutcomeAdvice {
  return {
    next: getNextAction(stainCase, earlierAttempts),
    hasIgnitionWarning: stainCase.warnings.includes('dryer_ignition'),
  };
}
