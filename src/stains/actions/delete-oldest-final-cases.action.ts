import { CASE_CLEANUP_COUNT } from '@/constants/limits';
import type { Services } from '@/stains/interfaces/services.interface';
import { deleteStoredCases } from './shared/case-deletion';

export function deleteOldestFinalCases(services: Services): Promise<void> {
  return services.writeQueue.enqueue(async () => {
    const references = await services.repositories.cases.listOldestFinalCases(CASE_CLEANUP_COUNT);
    await deleteStoredCases(services, references);
  });
}
