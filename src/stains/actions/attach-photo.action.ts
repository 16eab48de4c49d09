import type { PhotoImportResult, PhotoSource } from '@/interfaces/photo.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { discardPhoto } from './shared/cleanup';
import { replacePhoto } from './shared/photo-change';

async function commitImportedPhoto(
  services: Services,
  caseId: string,
  fileName: string
): Promise<PhotoImportResult> {
  try {
    const stainCase = await services.repositories.cases.findCase(caseId);
    if (stainCase === null) {
      await discardPhoto(services, fileName);
      return { status: 'cancelled' };
    }
    // No row references the file yet, so a concurrent reconcileStorage may have deleted it.
    const storedFileNames = await services.photoStorage.listPhotoFileNames();
    if (!storedFileNames.includes(fileName)) {
      return { status: 'failed', failure: 'unreadable' };
    }
    await replacePhoto(services, stainCase, fileName);
    return { status: 'imported', fileName };
  } catch (error) {
    await discardPhoto(services, fileName);
    throw error;
  }
}

/**
 * Works in every state and keeps the previous photo on any failure. Resolves to 'cancelled' when
 * the case was deleted while the picker was open.
 */
export async function attachPhoto(
  services: Services,
  { caseId, source }: { caseId: string; source: PhotoSource }
): Promise<PhotoImportResult> {
  // The picker can stay open indefinitely, so it runs outside writeQueue.
  const result = await services.photoStorage.importPhoto(source);
  if (result.status !== 'imported') {
    return result;
  }
  return services.writeQueue.enqueue(() => commitImportedPhoto(services, caseId, result.fileName));
}
