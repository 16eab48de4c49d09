import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './await-all-tasks';

/** Deletes the file in the background. After a failure, the next reconcileStorage deletes it. */
export function discardPhoto(
  { photoQueue, photoStorage, logger }: Services,
  fileName: string | null
): void {
  if (fileName !== null) {
    photoQueue
      .enqueue(() => photoStorage.deletePhoto(fileName))
      .catch(error => logger.logError('discardPhoto', error));
  }
}

/**
 * Deletes the picker copies and each photo file that is not in keptFileNames. Rejects if any of
 * them remains. The caller holds photoQueue.
 */
export async function deletePhotosExcept(
  { photoStorage, logger }: Services,
  keptFileNames: string[]
): Promise<void> {
  const keptFileNameSet = new Set(keptFileNames);
  const fileNames = await photoStorage.listPhotoFileNames();
  const orphanFileNames = fileNames.filter(fileName => !keptFileNameSet.has(fileName));
  await awaitAllTasks(logger, [
    ...orphanFileNames.map(fileName => photoStorage.deletePhoto(fileName)),
    photoStorage.deletePickerCopies(),
  ]);
}
