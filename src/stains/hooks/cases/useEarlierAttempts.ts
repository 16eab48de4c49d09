import { useQuery } from '@tanstack/react-query';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getAttemptsKey } from '../query-keys';
import { findCaseWithTimer } from './useCase';

/** A deleted or unreadable case ends the chain. */
async function listAttempts(services: Services, lastCaseId: string | null): Promise<Case[]> {
  const result = lastCaseId === null ? null : await findCaseWithTimer(services, lastCaseId);
  if (result === null || result === 'unreadable') {
    return [];
  }
  const earlierAttempts = await listAttempts(services, result.stainCase.previousCaseId);
  return [...earlierAttempts, result.stainCase];
}

/** data holds the case previousCaseId and the cases before it, oldest first. */
export function useEarlierAttempts(previousCaseId: string | null) {
  const services = useServices();
  return useQuery({
    queryKey: getAttemptsKey(previousCaseId),
    queryFn: () => listAttempts(services, previousCaseId),
    // A first attempt has nothing to load.
    initialData: previousCaseId === null ? [] : undefined,
  });
}
