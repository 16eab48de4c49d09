import type { Case, CaseLogType, StepAnswer } from '@/stains/interfaces/case.interface';
import type { StepKind } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import {
  buildLogEntry,
  findFailedTest,
  listCompletedSteps,
  listGuideEntries,
} from './case-log.rule';
import { appendLogEntry, applyStop } from './case-transition.rule';
import { findCurrentStep } from './current-step.rule';
import { refitGuide } from './guide-refit.rule';

export interface StepEvent {
  stepId: string;
  answer: StepAnswer;
}

const ACCEPTED_ANSWERS: Record<StepKind, StepAnswer[]> = {
  prepare: ['done'],
  spot_test: ['passed', 'failed'],
  apply: ['done'],
  rinse: ['done'],
  check: ['yes', 'no'],
  wash: ['done'],
  dry: ['done'],
};

const LOG_TYPE_BY_ANSWER: Record<StepAnswer, CaseLogType> = {
  done: 'step_completed',
  no: 'step_completed',
  yes: 'check_confirmed',
  passed: 'test_passed',
  failed: 'test_failed',
};

/** False for a test of plain water, and after an earlier failed test in this attempt. */
function hasSafeAlternative(stainCase: Case, failedTest: Step): boolean {
  return failedTest.cleaningAgent !== null && findFailedTest(stainCase) === null;
}

/** Returns the same object unless event names the current step and its kind accepts the answer. */
export function applyStepEvent(
  content: Content,
  stainCase: Case,
  { stepId, answer }: StepEvent,
  now: Date
): Case {
  const step = findCurrentStep(stainCase);
  if (step?.id !== stepId || !ACCEPTED_ANSWERS[step.kind].includes(answer)) {
    return stainCase;
  }
  const loggedCase: Case = {
    ...appendLogEntry(stainCase, buildLogEntry(LOG_TYPE_BY_ANSWER[answer], step, now)),
    spotTest: answer === 'passed' || answer === 'failed' ? answer : stainCase.spotTest,
  };
  if (answer === 'failed' && !hasSafeAlternative(stainCase, step)) {
    return applyStop(loggedCase, 'spot_test_failed', now);
  }
  const advancedCase = { ...loggedCase, currentStepIndex: stainCase.currentStepIndex + 1 };
  return answer === 'failed' || answer === 'yes' ? refitGuide(content, advancedCase) : advancedCase;
}

/** Records that the timer of the current step was started. Returns the same object if it is on record. */
export function applyStepStart(stainCase: Case, now: Date): Case {
  const step = findCurrentStep(stainCase);
  const isLogged = listGuideEntries(stainCase.log).some(
    entry => entry.type === 'step_started' && entry.stepId === step?.id
  );
  return step === null || isLogged
    ? stainCase
    : appendLogEntry(stainCase, buildLogEntry('step_started', step, now));
}

/** Returns the step before the current one, unless it is a failed spot test: nothing clears a failure. */
export function findReopenableStep(stainCase: Case): Step | null {
  const lastStep = listCompletedSteps(stainCase).at(-1);
  const isAdjacent = lastStep === stainCase.guide?.steps[stainCase.currentStepIndex - 1];
  return stainCase.state === 'in_progress' && isAdjacent ? lastStep ?? null : null;
}

/** Returns the same object unless findReopenableStep returns the step with stepId. */
export function applyStepBack(content: Content, stainCase: Case, stepId: string, now: Date): Case {
  const step = findReopenableStep(stainCase);
  if (step?.id !== stepId) {
    return stainCase;
  }
  const reopenedCase = {
    ...appendLogEntry(stainCase, buildLogEntry('step_reopened', step, now)),
    currentStepIndex: stainCase.currentStepIndex - 1,
  };
  // The answer 'yes' removed the later stages.
  return step.kind === 'check' ? refitGuide(content, reopenedCase) : reopenedCase;
}
