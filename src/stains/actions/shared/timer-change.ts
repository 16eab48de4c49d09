import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { markActive } from '@/stains/rules/case-transition.rule';
import { findTimerSeconds } from '@/stains/rules/current-step.rule';
import { buildIdleTimer } from '@/stains/rules/timer.rule';
import { discardReminder } from './cleanup';
import { scheduleReminder } from './reminder-scheduling';

export interface TimerTarget {
  caseId: string;
  stepId: string;
}

/**
 * Stores the result of change and makes the reminder match it. Resolves to 'outdated' without
 * writing unless stepId is the current, timed step of the case.
 */
export function commitTimerChange(
  services: Services,
  { caseId, stepId }: TimerTarget,
  change: (timer: Timer, now: Date, durationSeconds: number) => Timer
): Promise<'applied' | 'outdated' | 'schedule_failed'> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const stainCase = await cases.findCase(caseId);
    if (stainCase === null) {
      return 'outdated';
    }
    const durationSeconds = findTimerSeconds(stainCase, stepId);
    if (durationSeconds === null) {
      return 'outdated';
    }
    const previousTimer =
      (await timers.findTimer(caseId)) ?? buildIdleTimer(caseId, stepId, durationSeconds);
    const now = services.clock.getNow();
    const requestedTimer = change(previousTimer, now, durationSeconds);
    if (requestedTimer === previousTimer) {
      return 'applied';
    }

    // Scheduling comes first, so that one write stores the timer and the result of scheduling.
    const timer = await scheduleReminder(services, requestedTimer, now);
    try {
      await cases.updateProgress(markActive(stainCase, now), timer);
    } catch (error) {
      if (previousTimer.reminderId === null) {
        await discardReminder(services, caseId);
      }
      throw error;
    }
    if (timer.reminderId === null) {
      await discardReminder(services, caseId);
    }
    return requestedTimer.reminderEnabled && !timer.reminderEnabled ? 'schedule_failed' : 'applied';
  });
}
