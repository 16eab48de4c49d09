import type { Services } from '@/stains/interfaces/services.interface';
import { deleteStoredCases } from './shared/case-deletion';

export function deleteCase(services: Services, caseId: string): Promise<void> {
  return services.writeQueue.enqueue(async () => {
    const stainCase = await services.repositories.cases.findCase(caseId);
    if (stainCase !== null) {
      await deleteStoredCases(services, [stainCase]);
    }
  });
}
