import { getReminderId } from '@/helpers/reminder-id.helper';
import type { Services } from '@/stains/interfaces/services.interface';
import { refreshTimers } from './refresh-timers.action';
import { awaitAllTasks } from './shared/await-all-tasks';
import { deletePhotosExcept } from './shared/photo-deletion';

/** Does not cancel the reminder of a stored timer or case, because it may be displayed or late. */
async function rebuildReminders(services: Services): Promise<void> {
  const { cases, timers } = services.repositories;
  const caseIds = [
    ...(await timers.listRunningTimers()).map(({ caseId }) => caseId),
    ...(await cases.listAwayReminderCaseIds()),
  ];
  await services.reminderQueue
    .enqueue(() => services.reminderCanceller.cancelAllExcept(caseIds.map(getReminderId)))
    .catch(error => services.logger.logError('cancelOrphanReminders', error));
  await refreshTimers(services);
}

/** Reads the references inside photoQueue, so that no photo is attached before the deletion. */
function deleteOrphanPhotos(services: Services): Promise<void> {
  return services.photoQueue.enqueue(async () =>
    deletePhotosExcept(services, await services.repositories.cases.listPhotoFileNames())
  );
}

/**
 * Makes reminders and files match the database; call at start. Removes nothing when the database
 * cannot be read.
 */
export function reconcileStorage(services: Services): Promise<void> {
  return awaitAllTasks(services.logger, [rebuildReminders(services), deleteOrphanPhotos(services)]);
}
