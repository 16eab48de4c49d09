import type { Services } from '@/stains/interfaces/services.interface';
import { replacePhoto } from './shared/photo-change';

/** Does nothing unless fileName is still the photo of the case. */
export async function removePhoto(
  services: Services,
  { caseId, fileName }: { caseId: string; fileName: string }
): Promise<void> {
  await replacePhoto(services, { caseId, previousFileName: fileName }, null);
}
