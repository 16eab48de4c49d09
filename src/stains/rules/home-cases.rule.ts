import type { CaseListItem } from '@/stains/interfaces/repository.interface';
import { findSoakDeadline } from './case-timer.rule';

const NO_DEADLINE = Number.MAX_SAFE_INTEGER;

function getDeadline(item: CaseListItem): number {
  return (item.state === 'unreadable' ? null : findSoakDeadline(item)) ?? NO_DEADLINE;
}

/**
 * Returns latestCases and those of startedSoakCases that are not rinsed yet, each once.
 * Soaks come first, the earliest deadline at the top.
 */
export function listHomeCases(
  latestCases: CaseListItem[],
  startedSoakCases: CaseListItem[]
): CaseListItem[] {
  const latestIds = latestCases.map(({ id }) => id);
  const olderSoakCases = startedSoakCases.filter(
    item => !latestIds.includes(item.id) && getDeadline(item) !== NO_DEADLINE
  );
  return [...latestCases, ...olderSoakCases].sort(
    (first, second) => getDeadline(first) - getDeadline(second)
  );
}
