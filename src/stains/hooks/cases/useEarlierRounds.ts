import { useQuery } from '@tanstack/react-query';
import type { Case } from '@/stains/interfaces/case.interface';
import type { CaseRepository } from '@/stains/interfaces/repository.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getRoundsKey } from '../query-keys';

async function listRounds(cases: CaseRepository, lastCaseId: string | null): Promise<Case[]> {
  const lastCase = lastCaseId === null ? null : await cases.findCase(lastCaseId);
  return lastCase === null ? [] : [...(await listRounds(cases, lastCase.previousCaseId)), lastCase];
}

/** Returns the case previousCaseId and the cases before it, oldest first; [] while loading. */
export function useEarlierRounds(previousCaseId: string | null): Case[] {
  const { cases } = useServices().repositories;
  const { data } = useQuery({
    queryKey: getRoundsKey(previousCaseId),
    queryFn: () => listRounds(cases, previousCaseId),
  });
  return data ?? [];
}
