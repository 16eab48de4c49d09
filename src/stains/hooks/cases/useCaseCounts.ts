import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useCaseCounts() {
  const { cases } = useServices().repositories;
  return useQuery({ queryKey: QUERY_KEYS.caseCounts, queryFn: () => cases.countCases() });
}
