import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './await-all-tasks';

/** Deletes each photo file that is not in keptFileNames. Rejects if any of them remains. */
export async function deletePhotosExcept(
  { photoStorage }: Services,
  keptFileNames: string[]
): Promise<void> {
  const keptFileNameSet = new Set(keptFileNames);
  const fileNames = await photoStorage.listPhotoFileNames();
  const orphanFileNames = fileNames.filter(fileName => !keptFileNameSet.has(fileName));
  await awaitAllTasks(orphanFileNames.map(fileName => photoStorage.deletePhoto(fileName)));
}
