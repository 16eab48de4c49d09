import { useQuery } from '@tanstack/react-query';
import { CASE_CLEANUP_COUNT } from '@/constants/limits';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useOldestFinalCaseIds() {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: QUERY_KEYS.oldestFinalCaseIds,
    queryFn: () => cases.listOldestFinalCaseIds(CASE_CLEANUP_COUNT),
  });
}
