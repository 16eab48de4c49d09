import type { Case } from '@/stains/interfaces/case.interface';
import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { getResidueCode } from './residue.rule';
import { buildDraft } from './triage-draft.rule';
import { isReactiveResidue } from './triage.rule';

export interface OutcomeAdvice {
  next: 'none' | 'another_round' | 'professional' | 'stop';
  warnsOfIgnition: boolean;
}

function buildOldStainDraft(stainCase: Case, treatedWith: TreatedCode | null): TriageDraft {
  return buildDraft({ ...stainCase, fresh: false, treatedWith });
}

/** True when the next round is rinse-only unless the user confirms a full wash. */
export function needsWashConfirmation(stainCase: Case): boolean {
  return isReactiveResidue(getResidueCode(stainCase));
}

/** An ordinary wash with nothing applied since is answered as 'soap'. */
export function buildNextRoundDraft(stainCase: Case, washedSince: boolean): TriageDraft {
  return buildOldStainDraft(stainCase, washedSince ? 'soap' : getResidueCode(stainCase));
}

/** The draft for "Answer again". The agent of an unfinished step counts as applied. */
export function buildRevisedDraft(stainCase: Case): TriageDraft {
  return buildOldStainDraft(stainCase, getResidueCode(stainCase));
}

function getNextAction(stainCase: Case, previousCase: Case | null): OutcomeAdvice['next'] {
  switch (stainCase.outcome) {
    case 'improved':
      return 'another_round';
    case 'unchanged':
      return previousCase?.outcome === 'unchanged' ? 'professional' : 'another_round';
    case 'worse':
      return 'stop';
    case 'removed':
    case null:
      return 'none';
  }
}

export function getOutcomeAdvice(stainCase: Case, previousCase: Case | null): OutcomeAdvice {
  return {
    next: getNextAction(stainCase, previousCase),
    warnsOfIgnition: stainCase.warnings.includes('dryer_ignition'),
  };
}
