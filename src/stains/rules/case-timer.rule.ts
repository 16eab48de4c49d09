import type { Case, CaseSummary } from '@/stains/interfaces/case.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findStartedStepId } from './case-log.rule';
import { findCurrentStep } from './current-step.rule';
import { buildIdleTimer, clearCountdown, isTimerIdle } from './timer.rule';

/** Returns storedTimer if it is a started soak that the user has gone back from. */
export function findLaterSoak(stainCase: Case, storedTimer: Timer | null): Timer | null {
  const { state, guide, currentStepIndex } = stainCase;
  if (state !== 'in_progress' || !storedTimer?.maxDurationSeconds || isTimerIdle(storedTimer)) {
    return null;
  }
  const laterSteps = guide?.steps.slice(currentStepIndex + 1) ?? [];
  return laterSteps.some(step => step.id === storedTimer.stepId) ? storedTimer : null;
}

/** Returns storedTimer if it is a soak that was left or skipped, and its rinse is the current step. */
export function findUnrinsedSoak(stainCase: Case, storedTimer: Timer | null): Timer | null {
  if (!storedTimer?.soakStartedAt || findCurrentStep(stainCase)?.kind !== 'rinse') {
    return null;
  }
  const previousStepId = stainCase.guide?.steps[stainCase.currentStepIndex - 1]?.id;
  const isLastStep = [previousStepId, findStartedStepId(stainCase)].includes(storedTimer.stepId);
  return isLastStep ? storedTimer : null;
}

/** Returns the timestamp at which the soak of a case is overdue, or null if nothing is soaking. */
export function findSoakDeadline({ timer, unrinsedSoak }: CaseSummary): number | null {
  const soak = unrinsedSoak ?? timer;
  return soak?.soakStartedAt && soak.maxDurationSeconds
    ? Date.parse(soak.soakStartedAt) + soak.maxDurationSeconds * 1000
    : null;
}

export function hasActiveTimer(summary: CaseSummary): boolean {
  return summary.timer?.running || findSoakDeadline(summary) !== null;
}

/**
 * Returns the timer of the current step: storedTimer if it was started for that step, otherwise an
 * idle timer with its reminder setting. Returns null unless the case is open at a timed step.
 * Also returns null during a later soak, which starting another timer would replace.
 */
export function findCurrentTimer(stainCase: Case, storedTimer: Timer | null): Timer | null {
  const step = findCurrentStep(stainCase);
  if (step === null || step.timerSeconds === null || findLaterSoak(stainCase, storedTimer)) {
    return null;
  }
  if (storedTimer?.stepId === step.id && !isTimerIdle(storedTimer)) {
    return storedTimer;
  }
  return {
    ...buildIdleTimer(stainCase.id, step.id, step.timerSeconds, step.maxTimerSeconds),
    reminderEnabled: storedTimer?.reminderEnabled ?? false,
  };
}

/**
 * Returns the timer to store with changedCase. The countdown is cleared by a restart, and once a
 * step that a refit removed can no longer be restored, because its id can be reused.
 */
export function getRetainedTimer(changedCase: Case, storedTimer: Timer | null): Timer | null {
  if (storedTimer === null || changedCase.state === 'completed') {
    return null;
  }
  const isRestarted = changedCase.log.at(-1)?.type === 'guide_restarted';
  const hasTimerStep = changedCase.guide?.steps.some(step => step.id === storedTimer.stepId);
  const isRestorable = findStartedStepId(changedCase) === storedTimer.stepId;
  if (isRestarted || !(hasTimerStep || isRestorable)) {
    return clearCountdown(storedTimer);
  }
  const isCurrent = findCurrentStep(changedCase)?.id === storedTimer.stepId;
  return isCurrent ? storedTimer : { ...storedTimer, reminderId: null };
}
