import type { Services } from '@/stains/interfaces/services.interface';
import { refreshTimers } from './refresh-timers.action';
import { awaitAllTasks } from './shared/await-all-tasks';
import { deletePhotosExcept } from './shared/photo-deletion';

/** The id of a deleted case's reminder is not stored, so all reminders are cancelled first. */
async function rebuildReminders(services: Services): Promise<void> {
  // Rejects before any reminder is cancelled if the timers cannot be read.
  await services.repositories.timers.listRunningTimers();
  await services.reminderQueue
    .enqueue(() => services.reminderCanceller.cancelAll())
    .catch(error => services.logger.logError('cancelAllReminders', error));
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
