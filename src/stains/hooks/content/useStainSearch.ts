import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useLanguage } from '@/i18n/useLanguage';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { createSearchIndex, isQueryTooLong, searchStains } from '@/stains/rules/search.rule';
import { getSearchIndexKey } from '../query-keys';

export interface StainSearch {
  query: string;
  isQueryTooLong: boolean;
  /** Null while query is blank or the index is being built. */
  results: StainEntry[] | null;
  setQuery(query: string): void;
  prepareIndex(): void;
}

/** The index is built on first use, not at start, and is shared by every search field. */
export function useStainSearch(): StainSearch {
  const { stains } = useContent();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [isIndexRequested, setIsIndexRequested] = useState(false);
  const hasQuery = query.trim() !== '';

  const { data: index } = useQuery({
    queryKey: getSearchIndexKey(language),
    queryFn: () => createSearchIndex(stains, language),
    enabled: isIndexRequested || hasQuery,
    gcTime: Infinity,
    throwOnError: true,
  });
  const results = useMemo(
    () => (index && hasQuery ? searchStains(index, query) : null),
    [index, hasQuery, query]
  );

  return {
    query,
    isQueryTooLong: isQueryTooLong(query),
    results,
    setQuery,
    prepareIndex: () => setIsIndexRequested(true),
  };
}
