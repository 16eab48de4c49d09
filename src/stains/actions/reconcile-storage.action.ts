import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { awaitAllTasks } from './shared/await-all-tasks';
import { deletePhotosExcept } from './shared/photo-deletion';
import { refreshTimer } from './shared/timer-refresh';

/** The id of a deleted case's reminder is not stored, so all reminders are cancelled first. */
async function rebuildReminders(services: Services, runningTimers: Timer[]): Promise<void> {
  try {
    await services.reminderCanceller.cancelAll();
  } finally {
    await awaitAllTasks(runningTimers.map(timer => refreshTimer(services, timer)));
  }
}

/**
 * Makes reminders and files match the database; call at start. Rejects without removing anything
 * when the database cannot be read. A failed repair does not reject; the next start repeats it.
 */
export function reconcileStorage(services: Services): Promise<void> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const runningTimers = await timers.listRunningTimers();
    const referencedFileNames = await cases.listPhotoFileNames();
    await Promise.allSettled([
      rebuildReminders(services, runningTimers),
      deletePhotosExcept(services, referencedFileNames),
      services.photoStorage.deletePickerCopies(),
    ]);
  });
}
