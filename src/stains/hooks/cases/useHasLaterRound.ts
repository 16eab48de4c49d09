import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getLaterRoundKey } from '../query-keys';

export function useHasLaterRound(caseId: string) {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: getLaterRoundKey(caseId),
    queryFn: () => cases.hasLaterRound(caseId),
  });
}
