import type { Services } from '@/stains/interfaces/services.interface';
import { replacePhoto } from './shared/photo-change';

export function removePhoto(services: Services, caseId: string): Promise<void> {
  return services.writeQueue.enqueue(async () => {
    const stainCase = await services.repositories.cases.findCase(caseId);
    if (stainCase !== null && stainCase.photoUri !== null) {
      await replacePhoto(services, stainCase, null);
    }
  });
}
