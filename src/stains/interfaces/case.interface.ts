import type { LocalText } from '@/interfaces/locale.interface';
import type {
  CauseCode,
  CleaningAgent,
  StepKind,
  StopReason,
  TreatedProduct,
  WarningCode,
} from './codes.interface';
import type { Guide } from './guide.interface';
import type { Timer } from './timer.interface';
import type { TriageAnswers, TriageDraft } from './triage.interface';

export const CASE_STATES = ['triage', 'paused', 'in_progress', 'completed', 'stopped'] as const;
export type CaseState = (typeof CASE_STATES)[number];

export const OUTCOMES = ['removed', 'improved', 'unchanged', 'worse'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SPOT_TEST_RESULTS = ['none', 'passed', 'failed'] as const;
type SpotTestResult = (typeof SPOT_TEST_RESULTS)[number];

/**
 * How the user leaves a step. A spot_test step accepts 'passed' and 'failed', a check step
 * accepts 'yes' and 'no', and every other kind accepts 'done'.
 */
export type StepAnswer = 'done' | 'passed' | 'failed' | 'yes' | 'no';

/**
 * step_started: its timer was started. check_confirmed: a check was answered 'yes'.
 * harm_reported: a stop condition of the step was pressed. stop_undone: a linked case continues.
 * triage_deferred: the case was saved from an entry page, without Triage.
 */
export const CASE_LOG_TYPES = [
  'step_started',
  'step_completed',
  'step_reopened',
  'check_confirmed',
  'test_passed',
  'test_failed',
  'product_skipped',
  'skip_undone',
  'harm_reported',
  'stop_undone',
  'guide_restarted',
  'triage_deferred',
] as const;
export type CaseLogType = (typeof CASE_LOG_TYPES)[number];

export interface CaseLogEntry {
  type: CaseLogType;
  at: string;
  /** stepId and stepKind are null for an entry that concerns no single step. */
  stepId: string | null;
  stepKind: StepKind | null;
  agent: CleaningAgent | null;
}

/** What a case copies from the earlier attempts, so that deleting them changes no advice. */
export interface AttemptHistory {
  /** 1 for the first attempt. */
  attemptNumber: number;
  /** Agents that earlier attempts put on the stain. */
  previousAgents: CleaningAgent[];
  previousFailedAgents: CleaningAgent[];
  previousSkippedAgents: CleaningAgent[];
  /** The "Already treated" chips of earlier attempts. */
  previousProducts: TreatedProduct[];
  /** Number of consecutive attempts before this one whose outcome was 'unchanged'. */
  unchangedCount: number;
}

/** The fields of TriageAnswers hold the evaluated values, with defaults for missing answers. */
export interface Case extends Required<Omit<TriageAnswers, 'excludedAgents'>>, AttemptHistory {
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
  /** What the user said. Screens report this, never the evaluated values. */
  givenAnswers: TriageDraft;
  /** Agents that the user does not have. */
  missingAgents: CleaningAgent[];
  /** True once the user has confirmed an exposure, also after the case became final. */
  humanExposure: boolean;
  state: CaseState;
  guideId: string | null;
  /** Stored on Start. The steps from currentStepIndex onwards change when it is refitted. */
  guide: Guide | null;
  /** Those of evaluateTriage. Screens show listCaseWarnings. */
  warnings: WarningCode[];
  /** Equals guide.steps.length when all steps are done and the outcome is pending. */
  currentStepIndex: number;
  /** Append-only, oldest first. */
  log: CaseLogEntry[];
  /** The ticked rows of the supplies checklist. */
  checkedSupplyIds: string[];
  /** Time of the reminder that was set with "Not at home?". */
  awayReminderAt: string | null;
  spotTest: SpotTestResult;
  stopReason: StopReason | null;
  outcome: Outcome | null;
  note: string;
  /** File name inside the photo directory; the directory's path can change between launches. */
  photoUri: string | null;
}

/** What a list row shows. */
export interface CaseSummary
  extends Pick<
    Case,
    | 'id'
    | 'createdAt'
    | 'stainId'
    | 'stainTitles'
    | 'givenAnswers'
    | 'attemptNumber'
    | 'state'
    | 'outcome'
    | 'currentStepIndex'
  > {
  /** The result of countPlannedSteps. */
  stepCount: number;
  /** Null unless it belongs to the current step or to a later soak. */
  timer: Timer | null;
  /** The result of findUnrinsedSoak. */
  unrinsedSoak: Timer | null;
  /** True after "Tapped by mistake", when a linked case continues this one. */
  isStopUndone: boolean;
}
