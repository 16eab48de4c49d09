import type { Services } from '@/stains/interfaces/services.interface';
import { findTimerSeconds } from '@/stains/rules/current-step.rule';
import { setReminderEnabled } from '@/stains/rules/timer.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

type ReminderResult = 'enabled' | 'disabled' | 'denied' | 'schedule_failed';

/** Resolves to 'disabled' without a prompt when stepId is no longer the current step. */
export async function setReminder(
  services: Services,
  { enabled, ...target }: TimerTarget & { enabled: boolean },
  onCommit?: () => void
): Promise<ReminderResult> {
  const { cases } = services.repositories;
  const stainCase = await services.writeQueue.enqueue(() => cases.findCase(target.caseId));
  if (stainCase === null || findTimerSeconds(stainCase, target.stepId) === null) {
    return 'disabled';
  }
  const isDenied = enabled && !(await services.scheduler.requestPermission());
  const result = await commitTimerChange(
    services,
    target,
    timer => setReminderEnabled(timer, enabled && !isDenied),
    onCommit
  );
  if (isDenied) {
    return 'denied';
  }
  if (result === 'schedule_failed') {
    return result;
  }
  return enabled && result === 'synced' ? 'enabled' : 'disabled';
}
