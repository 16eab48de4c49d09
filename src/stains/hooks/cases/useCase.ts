import { useQuery } from '@tanstack/react-query';
import { InvalidRowError } from '@/interfaces/storage-error.interface';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getCaseKey } from '../query-keys';

export interface CaseWithTimer {
  stainCase: Case;
  timer: Timer | null;
}

/** Resolves to null when no case has caseId. */
async function findCaseWithTimer(
  { repositories: { cases, timers }, logger }: Services,
  caseId: string
): Promise<CaseWithTimer | 'unreadable' | null> {
  try {
    const [stainCase, timer] = await Promise.all([
      cases.findCase(caseId),
      timers.findTimer(caseId),
    ]);
    return stainCase && { stainCase, timer };
  } catch (error) {
    if (!(error instanceof InvalidRowError)) {
      throw error;
    }
    logger.logError('findCaseWithTimer', error);
    return 'unreadable';
  }
}

export function useCase(caseId: string) {
  const services = useServices();
  return useQuery({
    queryKey: getCaseKey(caseId),
    queryFn: () => findCaseWithTimer(services, caseId),
    // A cached copy would show the guide of a deleted case until the refetch completes.
    gcTime: 0,
  });
}
