import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import {
  createSearchIndexInBatches,
  isQueryTooLong,
  NO_RESULTS,
  runSearch,
  type SearchResults,
} from '@/stains/rules/search.rule';
import { getSearchIndexKey } from '../query-keys';

export interface StainSearch extends Omit<SearchResults, 'stains'> {
  query: string;
  /** query is not blank. */
  hasQuery: boolean;
  isQueryTooLong: boolean;
  /** Null while query is blank or the index is being built. */
  results: StainEntry[] | null;
  setQuery(query: string): void;
  clearQuery(): void;
  prepareIndex(): void;
}

const INACTIVE_SEARCH = { ...NO_RESULTS, stains: null };

/** The index is built on first use, not at start, and is shared by every search field. */
export function useStainSearch(): StainSearch {
  const content = useContent();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [isIndexRequested, setIsIndexRequested] = useState(false);
  const clearQuery = useCallback(() => setQuery(''), []);
  const hasQuery = query.trim() !== '';
  const needsIndex = isIndexRequested || hasQuery;

  const { data: index } = useQuery({
    queryKey: getSearchIndexKey(language),
    queryFn: () =>
      createSearchIndexInBatches(content.stains, language, Object.values(content.products)),
    enabled: needsIndex,
    // Otherwise a hidden screen renders when the field of another one builds the index.
    subscribed: needsIndex,
    gcTime: Infinity,
    throwOnError: true,
  });
  const { stains, ...details } = useMemo(
    () => (index && hasQuery ? runSearch(index, query) : INACTIVE_SEARCH),
    [index, hasQuery, query]
  );

  return {
    ...details,
    query,
    hasQuery,
    isQueryTooLong: isQueryTooLong(query),
    results: stains,
    setQuery,
    clearQuery,
    prepareIndex: () => setIsIndexRequested(true),
  };
}
