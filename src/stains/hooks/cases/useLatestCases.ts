import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { CaseListItem } from '@/stains/interfaces/repository.interface';
import { useServices } from '@/stains/providers/ServicesProvider';
import { findSoakDeadline } from '@/stains/rules/case-timer.rule';
import { QUERY_KEYS } from '../query-keys';

const LATEST_CASE_COUNT = 3;

function sortSoaksFirst(summaries: CaseListItem[]): CaseListItem[] {
  const getDeadline = (summary: CaseListItem) =>
    (summary.state === 'unreadable' ? null : findSoakDeadline(summary)) ?? Number.MAX_SAFE_INTEGER;
  return [...summaries].sort((first, second) => getDeadline(first) - getDeadline(second));
}

export function useLatestCases() {
  const { cases } = useServices().repositories;
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: QUERY_KEYS.latestCases,
    queryFn: () => cases.listCaseSummaries({ state: null, limit: LATEST_CASE_COUNT, offset: 0 }),
    select: sortSoaksFirst,
    // While Home is not focused, a write must not wait for this list.
    subscribed: isFocused,
  });
}
