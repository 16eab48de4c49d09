import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { Language } from '@/interfaces/locale.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { createLexicon, type Lexicon } from './search/lexicon';
import { matchNames } from './search/match-names';
import { parseQuery } from './search/parse-query';
import { rankStains } from './search/rank-stains';
import { createVocabulary, type Vocabulary } from './search/vocabulary';

interface SearchIndex {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
}

/** Within each cause, stains must be ordered most common first: the order breaks ties. */
export function createSearchIndex(stains: StainEntry[], language: Language): SearchIndex {
  const lexicon = createLexicon(language);
  return { lexicon, vocabulary: createVocabulary(stains, language, lexicon) };
}

export function isQueryTooLong(query: string): boolean {
  return query.length > MAX_QUERY_LENGTH;
}

/** Returns the best match first, and [] for a blank, filler-only, unrelated or too long query. */
export function searchStains(index: SearchIndex, query: string): StainEntry[] {
  if (isQueryTooLong(query)) {
    return [];
  }
  const queryWords = parseQuery(query, index.vocabulary, index.lexicon);
  return rankStains(matchNames(queryWords), queryWords);
}
