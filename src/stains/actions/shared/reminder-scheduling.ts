import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isCountingDown, setReminderEnabled } from '@/stains/rules/timer.rule';

/**
 * Schedules the reminder if it is enabled and timer is counting down. Resolves to the timer to
 * store, whose reminder is disabled when the permission was revoked or scheduling failed. Resolves
 * to the same object when no field changes.
 */
export async function scheduleReminder(
  services: Services,
  timer: Timer,
  now: Date
): Promise<Timer> {
  const { caseId, stepId, endsAt } = timer;
  if (!timer.reminderEnabled || endsAt === null || !isCountingDown(timer, now)) {
    return timer;
  }
  try {
    const { permission } = await services.notificationStatus.getStatus();
    if (permission === 'denied') {
      return setReminderEnabled(timer, false);
    }
    const reminderId = await services.scheduler.schedule(caseId, stepId, new Date(endsAt));
    return reminderId === timer.reminderId ? timer : { ...timer, reminderId };
  } catch {
    return setReminderEnabled(timer, false);
  }
}
