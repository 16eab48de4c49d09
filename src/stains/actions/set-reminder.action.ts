import type { Services } from '@/stains/interfaces/services.interface';
import { findTimerSeconds } from '@/stains/rules/current-step.rule';
import { setReminderEnabled } from '@/stains/rules/timer.rule';
import { commitTimerChange, type TimerTarget } from './shared/timer-change';

type ReminderResult = 'enabled' | 'disabled' | 'denied' | 'schedule_failed';

async function disableReminder(services: Services, target: TimerTarget): Promise<void> {
  await commitTimerChange(services, target, timer => setReminderEnabled(timer, false));
}

async function enableReminder(services: Services, target: TimerTarget): Promise<ReminderResult> {
  const { cases } = services.repositories;
  const stainCase = await services.writeQueue.enqueue(() => cases.findCase(target.caseId));
  if (stainCase === null || findTimerSeconds(stainCase, target.stepId) === null) {
    return 'disabled';
  }
  // The prompt can stay open indefinitely, so it runs outside writeQueue.
  if (!(await services.scheduler.requestPermission())) {
    await disableReminder(services, target);
    return 'denied';
  }
  const result = await commitTimerChange(services, target, timer =>
    setReminderEnabled(timer, true)
  );
  if (result === 'schedule_failed') {
    return result;
  }
  return result === 'applied' ? 'enabled' : 'disabled';
}

/** Resolves to 'disabled' without a prompt when stepId is no longer the current step. */
export async function setReminder(
  services: Services,
  { enabled, ...target }: TimerTarget & { enabled: boolean }
): Promise<ReminderResult> {
  if (enabled) {
    return enableReminder(services, target);
  }
  await disableReminder(services, target);
  return 'disabled';
}
