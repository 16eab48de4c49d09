import type { Case } from '@/stains/interfaces/case.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentStep } from './current-step.rule';
import { buildIdleTimer, clearCountdown, isTimerIdle } from './timer.rule';

/**
 * Returns the timer of the current step: storedTimer if it was started for that step, otherwise an
 * idle timer with its reminder setting. Returns null unless the case is open at a timed step.
 */
export function findCurrentTimer(stainCase: Case, storedTimer: Timer | null): Timer | null {
  const step = findCurrentStep(stainCase);
  if (step === null || step.timerSeconds === null) {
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
 * Returns the timer to store with changedCase. The countdown is cleared by a restart, and by a
 * refit that removes its step, because a later step can receive the same id.
 */
export function getRetainedTimer(changedCase: Case, storedTimer: Timer | null): Timer | null {
  if (storedTimer === null || changedCase.state === 'completed') {
    return null;
  }
  const isRestarted = changedCase.log.at(-1)?.type === 'guide_restarted';
  const hasTimerStep = changedCase.guide?.steps.some(step => step.id === storedTimer.stepId);
  if (isRestarted || !hasTimerStep) {
    return clearCountdown(storedTimer);
  }
  const isCurrent = findCurrentStep(changedCase)?.id === storedTimer.stepId;
  return isCurrent ? storedTimer : { ...storedTimer, reminderId: null };
}
