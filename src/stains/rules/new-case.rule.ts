import type { AttemptHistory, Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { buildLogEntry } from './case-log.rule';
import { applyStop } from './case-transition.rule';
import { getCaseAnswers } from './guide-refit.rule';
import { getStain } from './stain.rule';
import { getDraftAnswers } from './triage-draft.rule';
import { evaluateTriage, listResidueWarnings } from './triage.rule';

export const FIRST_ATTEMPT: AttemptHistory = {
  attemptNumber: 1,
  previousAgents: [],
  previousFailedAgents: [],
  previousSkippedAgents: [],
  previousProducts: [],
  unchangedCount: 0,
};

export interface NewCaseInput {
  id: string;
  draft: TriageDraft;
  humanExposure: boolean;
  previousCaseId: string | null;
  history: AttemptHistory;
  /** True when draft comes from an entry page, which asks only some of the questions. */
  isTriageDeferred?: boolean;
}

/**
 * Returns a case in state 'triage', or in state 'stopped' when a stop rule matches. Human exposure
 * takes precedence over every other stop reason.
 */
export function buildNewCase(content: Content, input: NewCaseInput, now: Date): Case {
  const { excludedAgents: missingAgents, ...answers } = getDraftAnswers(input.draft);
  const stain = getStain(content, answers.stainId);
  const timestamp = now.toISOString();
  const stainCase: Case = {
    ...answers,
    ...input.history,
    id: input.id,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastActiveAt: timestamp,
    cause: stain.cause,
    stainTitles: stain.titles,
    previousCaseId: input.previousCaseId,
    givenAnswers: input.draft,
    missingAgents,
    humanExposure: false,
    state: 'triage',
    guideId: null,
    guide: null,
    warnings: listResidueWarnings(stain, { ...answers, ...input.history, excludedAgents: [] }),
    currentStepIndex: 0,
    log: input.isTriageDeferred ? [buildLogEntry('triage_deferred', null, now)] : [],
    checkedSupplyIds: [],
    awayReminderAt: null,
    spotTest: 'none',
    stopReason: null,
    outcome: null,
    note: '',
    photoUri: null,
  };
  if (input.humanExposure) {
    return applyStop(stainCase, 'human_exposure', now);
  }
  const result = evaluateTriage(content, getCaseAnswers(stainCase));
  return result.kind === 'stop'
    ? applyStop(stainCase, result.reason, now)
    : { ...stainCase, warnings: result.warnings };
}

/** Returns newCase with the note, photo and reminder of deletedCase, and without a link to it. */
export function buildReplacement(deletedCase: Case, newCase: Case): Case {
  const { previousCaseId } = newCase.previousCaseId === deletedCase.id ? deletedCase : newCase;
  return {
    ...newCase,
    previousCaseId,
    note: deletedCase.note,
    photoUri: deletedCase.photoUri,
    awayReminderAt: newCase.state === 'stopped' ? null : deletedCase.awayReminderAt,
  };
}
