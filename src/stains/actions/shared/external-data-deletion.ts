import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './await-all-tasks';
import { deletePhotosExcept } from './photo-deletion';

/**
 * Removes everything that is stored outside the database: reminders, photos and picker copies.
 * Rejects if any of it remains.
 */
export function deleteExternalData(services: Services): Promise<void> {
  return awaitAllTasks(services.logger, [
    services.reminderQueue.enqueue(() => services.reminderCanceller.cancelAll()),
    services.photoQueue.enqueue(() => deletePhotosExcept(services, [])),
  ]);
}
