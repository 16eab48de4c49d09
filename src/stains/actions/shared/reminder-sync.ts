import { getReminderId } from '@/helpers/reminder-id.helper';
import { getDeviceLanguage } from '@/i18n/language';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { applyAwayReminder, findReminder, type Reminder } from '@/stains/rules/reminder.rule';
import { setReminderEnabled } from '@/stains/rules/timer.rule';
import { buildReminderText } from './reminder-text';

export type SyncResult = 'synced' | 'denied' | 'schedule_failed';

interface StoredReminder extends Reminder {
  stainCase: Case;
  timer: Timer | null;
}

async function findStoredReminder(
  { repositories: { cases, timers } }: Services,
  caseId: string
): Promise<StoredReminder | null> {
  const stainCase = await cases.findCase(caseId);
  if (stainCase === null) {
    return null;
  }
  const timer = await timers.findTimer(caseId);
  const reminder = findReminder(stainCase, timer);
  return reminder && { ...reminder, stainCase, timer };
}

async function scheduleReminder(
  { notificationStatus, scheduler, locale, logger }: Services,
  { stainCase, stepId, fireAt }: StoredReminder
): Promise<SyncResult> {
  try {
    const { permission } = await notificationStatus.getStatus();
    if (permission === 'denied') {
      return 'denied';
    }
    const text = buildReminderText(stainCase, getDeviceLanguage(locale));
    await scheduler.schedule(stainCase.id, stepId, new Date(fireAt), text);
    return 'synced';
  } catch (error) {
    logger.logError('scheduleReminder', error);
    return 'schedule_failed';
  }
}

function cancelReminder({ scheduler, logger }: Services, caseId: string): Promise<void> {
  return scheduler
    .cancel(getReminderId(caseId))
    .catch(error => logger.logError('cancelReminder', error));
}

/**
 * 'schedule_failed' turns the reminder off. 'denied' keeps it, so that the page can explain the
 * revoked permission. Writes nothing if the reminder changed during scheduling, because that
 * change has enqueued its own syncReminder.
 */
function storeSyncResult(
  services: Services,
  caseId: string,
  fireAt: string,
  result: SyncResult
): Promise<void> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const reminder = await findStoredReminder(services, caseId);
    if (reminder?.fireAt !== fireAt) {
      return;
    }
    const { stainCase, timer } = reminder;
    const reminderId = result === 'synced' ? getReminderId(caseId) : null;
    if (result === 'schedule_failed') {
      await cases.updateProgress(
        applyAwayReminder(stainCase, null),
        timer && setReminderEnabled(timer, false)
      );
    } else if (timer !== null && timer.reminderId !== reminderId) {
      await timers.saveTimer({ ...timer, reminderId });
    }
  });
}

async function applyStoredReminder(services: Services, caseId: string): Promise<SyncResult> {
  const reminder = await findStoredReminder(services, caseId);
  if (reminder === null) {
    await cancelReminder(services, caseId);
    return 'synced';
  }
  // A reminder whose time has passed is displayed or about to arrive, so it is kept.
  if (new Date(reminder.fireAt) <= services.clock.getNow()) {
    return 'synced';
  }
  const result = await scheduleReminder(services, reminder);
  if (result !== 'synced') {
    await cancelReminder(services, caseId);
  }
  await storeSyncResult(services, caseId, reminder.fireAt, result);
  return result;
}

/**
 * Makes the reminder of caseId match what is stored when the task runs. Call it after each write
 * that changes or deletes a case or its timer. Never rejects, so the caller need not await it.
 */
export function syncReminder(services: Services, caseId: string): Promise<SyncResult> {
  return services.reminderQueue
    .enqueue(() => applyStoredReminder(services, caseId))
    .catch(error => {
      services.logger.logError('syncReminder', error);
      return 'schedule_failed';
    });
}
