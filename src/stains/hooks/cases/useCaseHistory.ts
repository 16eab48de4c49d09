import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { CaseState } from '@/stains/interfaces/case.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { getHistoryKey } from '../query-keys';

const PAGE_SIZE = 20;

export function useCaseHistory(state: CaseState | null) {
  const { cases } = useServices().repositories;
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: getHistoryKey(state),
    queryFn: ({ pageParam }) =>
      cases.listCaseSummaries({ state, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    placeholderData: keepPreviousData,
    // While History is not focused, a write must not refetch every loaded page.
    subscribed: isFocused,
  });
}
