import type { Services } from '@/stains/interfaces/services.interface';
import { discardPhoto } from './photo-deletion';

export interface PhotoTarget {
  caseId: string;
  /** The photo that the page showed, or null if it showed none. */
  previousFileName: string | null;
}

/** False when the case was deleted or its photo is no longer previousFileName. */
export async function isCurrentPhoto(
  services: Services,
  { caseId, previousFileName }: PhotoTarget
): Promise<boolean> {
  const stainCase = await services.repositories.cases.findCase(caseId);
  return stainCase?.photoUri === previousFileName;
}

/** Commits fileName before deleting the previous file, so that a failed write keeps that photo. */
export function replacePhoto(
  services: Services,
  target: PhotoTarget,
  fileName: string | null
): Promise<'applied' | 'outdated'> {
  return services.writeQueue.enqueue(async () => {
    if (!(await isCurrentPhoto(services, target))) {
      return 'outdated';
    }
    await services.repositories.cases.updatePhoto({
      id: target.caseId,
      photoUri: fileName,
      updatedAt: services.clock.getNow().toISOString(),
    });
    discardPhoto(services, target.previousFileName);
    return 'applied';
  });
}
