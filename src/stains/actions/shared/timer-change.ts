import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { markActive } from '@/stains/rules/case-transition.rule';
import { preserveStaleAnswers } from '@/stains/rules/resume.rule';
import { applyStepStart } from '@/stains/rules/step-progress.rule';
import { syncReminder, type SyncResult } from './reminder-sync';

export interface TimerTarget {
  caseId: string;
  stepId: string;
}

interface TimedStep {
  storedCase: Case;
  /** It may belong to another step. */
  storedTimer: Timer | null;
  currentTimer: Timer;
}

/** Resolves to null unless stepId is the current, timed step. The caller holds writeQueue. */
export async function findTimedStep(
  { repositories: { cases, timers } }: Services,
  { caseId, stepId }: TimerTarget
): Promise<TimedStep | null> {
  const storedCase = await cases.findCase(caseId);
  if (storedCase === null) {
    return null;
  }
  const storedTimer = await timers.findTimer(caseId);
  const currentTimer = findCurrentTimer(storedCase, storedTimer);
  return currentTimer?.stepId === stepId ? { storedCase, storedTimer, currentTimer } : null;
}

function storeTimer(
  services: Services,
  { storedCase, storedTimer }: TimedStep,
  timer: Timer,
  now: Date
): Promise<void> {
  const changedCase = markActive(timer.running ? applyStepStart(storedCase, now) : storedCase, now);
  return services.repositories.cases.updateProgress(
    preserveStaleAnswers(changedCase, storedCase, storedTimer, now),
    timer
  );
}

/**
 * Stores the result of change, calls onCommit, then makes the reminder match, which can take
 * seconds. Resolves to 'outdated' without writing unless target is the current, timed step.
 */
export async function commitTimerChange(
  services: Services,
  target: TimerTarget,
  change: (timer: Timer, now: Date) => Timer,
  onCommit?: () => void
): Promise<SyncResult | 'outdated'> {
  const isCurrent = await services.writeQueue.enqueue(async () => {
    const timedStep = await findTimedStep(services, target);
    if (timedStep === null) {
      return false;
    }
    const now = services.clock.getNow();
    const timer = change(timedStep.currentTimer, now);
    if (timer !== timedStep.currentTimer) {
      await storeTimer(services, timedStep, timer, now);
    }
    return true;
  });
  if (!isCurrent) {
    return 'outdated';
  }
  onCommit?.();
  return syncReminder(services, target.caseId);
}
