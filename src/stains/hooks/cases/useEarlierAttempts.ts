import { useQuery } from '@tanstack/react-query';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CaseRepository } from '@/stains/interfaces/repository.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getAttemptsKey } from '../query-keys';

async function listAttempts(cases: CaseRepository, lastCaseId: string | null): Promise<Case[]> {
  const lastCase = lastCaseId === null ? null : await cases.findCase(lastCaseId);
  if (lastCase === null) {
    return [];
  }
  const earlierAttempts = await listAttempts(cases, lastCase.previousCaseId);
  return [...earlierAttempts, lastCase];
}

/** data holds the case previousCaseId and the cases before it, oldest first. */
export function useEarlierAttempts(previousCaseId: string | null) {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: getAttemptsKey(previousCaseId),
    queryFn: () => listAttempts(cases, previousCaseId),
    // A first attempt has nothing to load.
    initialData: previousCaseId === null ? [] : undefined,
  });
}
