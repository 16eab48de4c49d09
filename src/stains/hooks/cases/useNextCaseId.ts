import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getNextCaseIdKey } from '../query-keys';

/** data is null unless another case has caseId as its previousCaseId. */
export function useNextCaseId(caseId: string) {
  const { cases } = useServices().repositories;
  return useQuery({
    queryKey: getNextCaseIdKey(caseId),
    queryFn: () => cases.findNextCaseId(caseId),
  });
}
