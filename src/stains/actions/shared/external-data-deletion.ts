import type { Services } from '@/stains/interfaces/services.interface';
import { deletePhotosExcept } from './photo-deletion';
import { settleTasks } from './settle-tasks';

/**
 * Removes everything that is stored outside the database: reminders, photos and picker copies.
 * Rejects if any of it remains. The caller holds writeQueue.
 */
export function deleteExternalData(services: Services): Promise<void> {
  return settleTasks([
    services.notificationCleaner.cancelAll(),
    deletePhotosExcept(services, []),
    services.photoStorage.deletePickerCopies(),
  ]);
}
