import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

const LATEST_CASE_COUNT = 3;

export function useLatestCases() {
  const { cases } = useServices().repositories;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.latestCases,
    queryFn: () => cases.listCaseSummaries({ state: null, limit: LATEST_CASE_COUNT, offset: 0 }),
    // While Home is not focused, a write must not wait for this list.
    subscribed: isFocused,
  });
}
