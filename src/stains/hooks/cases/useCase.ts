import { useQuery } from '@tanstack/react-query';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Repositories } from '@/stains/interfaces/repository.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getCaseKey } from '../query-keys';

export interface CaseWithTimer {
  stainCase: Case;
  timer: Timer | null;
}

async function findCaseWithTimer(
  { cases, timers }: Repositories,
  caseId: string
): Promise<CaseWithTimer | null> {
  const [stainCase, timer] = await Promise.all([cases.findCase(caseId), timers.findTimer(caseId)]);
  return stainCase && { stainCase, timer };
}

/** data is null when no case has caseId. */
export function useCase(caseId: string) {
  const { repositories } = useServices();
  return useQuery({
    queryKey: getCaseKey(caseId),
    queryFn: () => findCaseWithTimer(repositories, caseId),
    // A cached copy would show the guide of a deleted case until the refetch completes.
    gcTime: 0,
  });
}
