import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './await-all-tasks';
import { deletePhotosExcept } from './photo-deletion';

/**
 * Removes everything that is stored outside the database: reminders, photos and picker copies.
 * Rejects if any of it remains. The caller holds writeQueue.
 */
export function deleteExternalData(services: Services): Promise<void> {
  return awaitAllTasks([
    services.reminderCanceller.cancelAll(),
    deletePhotosExcept(services, []),
    services.photoStorage.deletePickerCopies(),
  ]);
}
