import type { LocalText } from '@/interfaces/locale.interface';
import type { CauseCode, CleaningAgent, StopReason, WarningCode } from './codes.interface';
import type { Guide } from './guide.interface';
import type { Timer } from './timer.interface';
import type { TriageAnswers } from './triage.interface';

export const CASE_STATES = ['triage', 'paused', 'in_progress', 'completed', 'stopped'] as const;
export type CaseState = (typeof CASE_STATES)[number];

export const OUTCOMES = ['removed', 'improved', 'unchanged', 'worse'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SPOT_TEST_RESULTS = ['none', 'passed', 'failed'] as const;
type SpotTestResult = (typeof SPOT_TEST_RESULTS)[number];

/**
 * How the user leaves a step. A spot_test step accepts 'passed' and 'failed', a check step
 * accepts 'stain_gone' and 'stain_remains', and every other kind accepts 'done'.
 */
export type StepAnswer = 'done' | 'passed' | 'failed' | 'stain_gone' | 'stain_remains';

export interface Case extends TriageAnswers {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** Time of the last change of state, step or timer. Note and photo edits do not change it. */
  lastActiveAt: string;
  cause: CauseCode;
  /** Copied from the entry, so that the case stays readable without the bundled content. */
  stainTitles: LocalText;
  /** The previous attempt on the same stain. That case may have been deleted. */
  previousCaseId: string | null;
  state: CaseState;
  guideId: string | null;
  /** The guide as it was shown, stored on Start. */
  guide: Guide | null;
  /** True after a failed spot test replaced guide with its safe alternative. */
  usesAlternative: boolean;
  warnings: WarningCode[];
  /** Equals guide.steps.length when all steps are done and the outcome is pending. */
  currentStepIndex: number;
  completedStepIds: string[];
  /** Agents that were put on the stain, including those of a replaced guide. */
  usedAgents: CleaningAgent[];
  spotTest: SpotTestResult;
  stopReason: StopReason | null;
  outcome: Outcome | null;
  note: string;
  /** File name inside the photo directory; the directory's path can change between launches. */
  photoUri: string | null;
}

/** What a list row shows. Reading it parses no stored guide. */
export interface CaseSummary
  extends Pick<
    Case,
    | 'id'
    | 'createdAt'
    | 'stainId'
    | 'stainTitles'
    | 'material'
    | 'state'
    | 'outcome'
    | 'currentStepIndex'
  > {
  stepCount: number;
  timer: Timer | null;
}
