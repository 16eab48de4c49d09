import { getReminderId } from '@/helpers/reminder-id.helper';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isCountingDown } from '@/stains/rules/timer.rule';

type SyncResult = 'synced' | 'schedule_failed';

/** Resolves to the reminder id, or to null when the permission was revoked or scheduling failed. */
async function scheduleReminder(
  services: Services,
  { caseId, stepId }: Timer,
  fireAt: Date
): Promise<string | null> {
  try {
    const { permission } = await services.notificationStatus.getStatus();
    return permission === 'denied'
      ? null
      : await services.scheduler.schedule(caseId, stepId, fireAt);
  } catch (error) {
    services.logger.logError('scheduleReminder', error);
    return null;
  }
}

function cancelReminder({ scheduler, logger }: Services, caseId: string): Promise<void> {
  return scheduler
    .cancel(getReminderId(caseId))
    .catch(error => logger.logError('cancelReminder', error));
}

/**
 * A null reminderId disables the reminder. Writes nothing if the timer changed during scheduling,
 * because that change has enqueued its own syncReminder.
 */
function storeReminderId(
  services: Services,
  { caseId, endsAt }: Timer,
  reminderId: string | null
): Promise<void> {
  const { timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const timer = await timers.findTimer(caseId);
    if (timer?.reminderEnabled && timer.endsAt === endsAt) {
      await timers.saveTimer({ ...timer, reminderId, reminderEnabled: reminderId !== null });
    }
  });
}

async function applyStoredTimer(services: Services, caseId: string): Promise<SyncResult> {
  const timer = await services.repositories.timers.findTimer(caseId);
  if (!timer?.reminderEnabled || timer.endsAt === null) {
    await cancelReminder(services, caseId);
    return 'synced';
  }
  // The reminder of an ended timer is displayed or about to arrive, so it is kept.
  if (!isCountingDown(timer, services.clock.getNow())) {
    return 'synced';
  }
  const reminderId = await scheduleReminder(services, timer, new Date(timer.endsAt));
  if (reminderId === null) {
    await cancelReminder(services, caseId);
    await storeReminderId(services, timer, null);
    return 'schedule_failed';
  }
  if (reminderId !== timer.reminderId) {
    await storeReminderId(services, timer, reminderId);
  }
  return 'synced';
}

/**
 * Makes the reminder of caseId match the timer that is stored when the task runs. Call it after
 * each write that changes or deletes a timer. Never rejects, so the caller need not await it.
 */
export function syncReminder(services: Services, caseId: string): Promise<SyncResult> {
  return services.reminderQueue
    .enqueue(() => applyStoredTimer(services, caseId))
    .catch(error => {
      services.logger.logError('syncReminder', error);
      return 'schedule_failed';
    });
}
