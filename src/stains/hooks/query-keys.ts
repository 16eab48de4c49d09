import type { Language } from '@/interfaces/locale.interface';
import type { CaseState } from '@/stains/interfaces/case.interface';

export const QUERY_KEYS = {
  /** Prefix of every query that reads cases or timers. */
  cases: ['cases'],
  latestCases: ['cases', 'latest'],
  caseCounts: ['cases', 'counts'],
  favourites: ['favourites'],
  notificationStatus: ['notificationStatus'],
};

export const getCaseKey = (caseId: string) => [...QUERY_KEYS.cases, 'detail', caseId];

export const getRoundsKey = (lastCaseId: string | null) => [
  ...QUERY_KEYS.cases,
  'rounds',
  lastCaseId,
];

export const getHistoryKey = (state: CaseState | null) => [...QUERY_KEYS.cases, 'history', state];

export const getSearchIndexKey = (language: Language) => ['searchIndex', language];
