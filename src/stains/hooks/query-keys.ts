import type { QueryKey } from '@tanstack/react-query';
import type { Language } from '@/interfaces/locale.interface';
import type { CaseState } from '@/stains/interfaces/case.interface';

export const QUERY_KEYS = {
  /** Prefix of every query that reads cases or timers. */
  cases: ['cases'],
  homeCases: ['cases', 'home'],
  runningTimers: ['cases', 'runningTimers'],
  caseCount: ['cases', 'count'],
  oldestFinalCaseIds: ['cases', 'oldestFinalIds'],
  /** Prefix of every query that reads favourites. */
  favourites: ['favourites'],
  favouriteList: ['favourites', 'list'],
  favouriteCount: ['favourites', 'count'],
  favouriteStainIds: ['favourites', 'stainIds'],
  preferences: ['preferences'],
  notificationStatus: ['notificationStatus'],
};

export function getCaseKey(caseId: string): QueryKey {
  return [...QUERY_KEYS.cases, 'detail', caseId];
}

export function getFavouriteKey(guideId: string): QueryKey {
  return [...QUERY_KEYS.favourites, 'exists', guideId];
}

export function getHistoryKey(state: CaseState | null): QueryKey {
  return [...QUERY_KEYS.cases, 'history', state];
}

export function getSearchIndexKey(language: Language): QueryKey {
  return ['searchIndex', language];
}

export function getNextCaseIdKey(caseId: string): QueryKey {
  return [...QUERY_KEYS.cases, 'nextCaseId', caseId];
}
