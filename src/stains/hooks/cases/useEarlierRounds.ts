import { useQuery } from '@tanstack/react-query';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CaseRepository } from '@/stains/interfaces/repository.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getRoundsKey } from '../query-keys';

async function listRounds(cases: CaseRepository, lastCaseId: string | null): Promise<Case[]> {
  const lastCase = lastCaseId === null ? null : await cases.findCase(lastCaseId);
  if (lastCase === null) {
    return [];
  }
  const earlierRounds = await listRounds(cases, lastCase.previousCaseId);
  return [...earlierRounds, lastCase];
}

/** data holds the case previousCaseId and the cases before it, oldest first. */
export function useEarlierRounds(previousCaseId: string | null) {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: getRoundsKey(previousCaseId),
    queryFn: () => listRounds(cases, previousCaseId),
    // A first round has nothing to load.
    initialData: previousCaseId === null ? [] : undefined,
  });
}
