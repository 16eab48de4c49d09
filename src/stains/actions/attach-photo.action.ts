import type { PhotoImportResult, PhotoSource } from '@/interfaces/photo.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { isCurrentPhoto, replacePhoto, type PhotoTarget } from './shared/photo-change';
import { discardPhoto } from './shared/photo-deletion';

async function commitImportedPhoto(
  services: Services,
  target: PhotoTarget,
  fileName: string
): Promise<PhotoImportResult> {
  try {
    // No row references the file yet, so a concurrent reconcileStorage may have deleted it.
    const storedFileNames = await services.photoStorage.listPhotoFileNames();
    if (!storedFileNames.includes(fileName)) {
      return { status: 'failed', failure: 'unreadable' };
    }
    if ((await replacePhoto(services, target, fileName)) === 'outdated') {
      discardPhoto(services, fileName);
      return { status: 'cancelled' };
    }
    return { status: 'imported', fileName };
  } catch (error) {
    discardPhoto(services, fileName);
    throw error;
  }
}

/**
 * Works in every state and keeps the previous photo on any failure. Resolves to 'cancelled' when
 * the case was deleted or its photo is no longer previousFileName.
 */
export async function attachPhoto(
  services: Services,
  { source, ...target }: PhotoTarget & { source: PhotoSource }
): Promise<PhotoImportResult> {
  if (!(await isCurrentPhoto(services, target))) {
    return { status: 'cancelled' };
  }
  // The picker can stay open indefinitely, so it runs outside every queue.
  const result = await services.photoStorage.importPhoto(source);
  if (result.status !== 'imported') {
    return result;
  }
  return services.photoQueue.enqueue(() => commitImportedPhoto(services, target, result.fileName));
}
