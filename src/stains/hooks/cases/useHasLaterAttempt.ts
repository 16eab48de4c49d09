import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getLaterAttemptKey } from '../query-keys';

export function useHasLaterAttempt(caseId: string) {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: getLaterAttemptKey(caseId),
    queryFn: () => cases.hasLaterAttempt(caseId),
  });
}
