import type { CaseReference } from '@/stains/interfaces/repository.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { discardPhoto } from './cleanup';

/**
 * Commits fileName before deleting the previous file, so that a failed write keeps the previous
 * photo. The caller holds writeQueue.
 */
export async function replacePhoto(
  services: Services,
  stainCase: CaseReference,
  fileName: string | null
): Promise<void> {
  await services.repositories.cases.updatePhoto({
    id: stainCase.id,
    photoUri: fileName,
    updatedAt: services.clock.getNow().toISOString(),
  });
  await discardPhoto(services, stainCase.photoUri);
}
