import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { markActive } from '@/stains/rules/case-transition.rule';
import { findTimerSeconds } from '@/stains/rules/current-step.rule';
import { buildIdleTimer } from '@/stains/rules/timer.rule';
import { syncReminder } from './reminder-sync';

export interface TimerTarget {
  caseId: string;
  stepId: string;
}

type TimerChange = (timer: Timer, now: Date, durationSeconds: number) => Timer;

function storeTimerChange(
  services: Services,
  { caseId, stepId }: TimerTarget,
  change: TimerChange
): Promise<'applied' | 'outdated'> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const stainCase = await cases.findCase(caseId);
    const durationSeconds = stainCase && findTimerSeconds(stainCase, stepId);
    if (stainCase === null || durationSeconds === null) {
      return 'outdated';
    }
    const previousTimer =
      (await timers.findTimer(caseId)) ?? buildIdleTimer(caseId, stepId, durationSeconds);
    const now = services.clock.getNow();
    const timer = change(previousTimer, now, durationSeconds);
    if (timer !== previousTimer) {
      await cases.updateProgress(markActive(stainCase, now), timer);
    }
    return 'applied';
  });
}

/**
 * Stores the result of change, calls onCommit, then makes the reminder match, which can take
 * seconds. Resolves to 'outdated' without writing unless target is the current, timed step.
 */
export async function commitTimerChange(
  services: Services,
  target: TimerTarget,
  change: TimerChange,
  onCommit?: () => void
): Promise<'synced' | 'outdated' | 'schedule_failed'> {
  if ((await storeTimerChange(services, target, change)) === 'outdated') {
    return 'outdated';
  }
  onCommit?.();
  return syncReminder(services, target.caseId);
}
