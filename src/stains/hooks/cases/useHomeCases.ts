import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MAX_CASE_COUNT } from '@/constants/limits';
import type { CaseListItem, CaseRepository } from '@/stains/interfaces/repository.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { listHomeCases } from '@/stains/rules/home-cases.rule';
import { QUERY_KEYS } from '../query-keys';

const LATEST_CASE_COUNT = 3;

async function readHomeCases(cases: CaseRepository): Promise<CaseListItem[]> {
  const [latestCases, startedSoakCases] = await Promise.all([
    cases.listCaseSummaries({ state: null, limit: LATEST_CASE_COUNT, offset: 0 }),
    cases.listCaseSummaries({
      state: 'in_progress',
      requiresStartedSoak: true,
      limit: MAX_CASE_COUNT,
      offset: 0,
    }),
  ]);
  return listHomeCases(latestCases, startedSoakCases);
}

/** Reads the LATEST_CASE_COUNT newest cases, and every older one that is still soaking. */
export function useHomeCases() {
  const { cases } = useServices().repositories;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.homeCases,
    queryFn: () => readHomeCases(cases),
    // While Home is not focused, a write must not wait for this list.
    subscribed: isFocused,
  });
}
