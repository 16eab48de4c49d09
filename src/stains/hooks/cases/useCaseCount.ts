import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useCaseCount() {
  const { cases } = useServices().repositories;
  return useQuery({ queryKey: QUERY_KEYS.caseCount, queryFn: () => cases.countCases() });
}
