import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import {
  compileExposurePatterns,
  describesExposure,
  type ExposurePatterns,
} from './search/describes-exposure';
import { findItemMentions } from './search/find-item-mentions';
import { createLexicon, type Lexicon } from './search/lexicon';
import { matchNames } from './search/match-names';
import { parseQuery } from './search/parse-query';
import { normalizeText } from './search/phrase-list';
import { rankStains } from './search/rank-stains';
import { selectDescriptionMatches, suggestStainIds } from './search/suggest-stains';
import { addStain, createVocabulary, type Vocabulary } from './search/vocabulary';
import { isHazard } from './stain.rule';

/** Entries indexed per task. A batch fits in one frame without a JIT. */
const INDEX_BATCH_SIZE = 20;
/** A query that is too long to search is still read for an exposure, up to this length. */
const MAX_EXPOSURE_TEXT_LENGTH = 2000;
const TRAILING_SEPARATOR = /[\s.,!?]$/;

export interface SearchIndex {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  exposurePatterns: ExposurePatterns;
}

export interface SearchResults {
  /** Best match first. */
  stains: StainEntry[];
  /** Those of stains that the query names, as opposed to sharing a word or a prefix with it. */
  namedStains: StainEntry[];
  /** See findQueryItem. */
  item: ItemCode | null;
  /** The query says that something was swallowed or inhaled, or reached skin or eyes. */
  isExposure: boolean;
}

/** Within each cause, stains must be ordered most common first: the order breaks ties. */
export function createSearchIndex(stains: StainEntry[], language: Language): SearchIndex {
  const lexicon = createLexicon(language);
  const vocabulary = createVocabulary();
  stains.forEach(stain => addStain(vocabulary, stain, lexicon));
  return { lexicon, vocabulary, exposurePatterns: compileExposurePatterns(language) };
}

/** Like createSearchIndex, but yields to the event loop between batches of entries. */
export async function createSearchIndexInBatches(
  stains: StainEntry[],
  language: Language
): Promise<SearchIndex> {
  const index = createSearchIndex([], language);
  for (let start = 0; start < stains.length; start += INDEX_BATCH_SIZE) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    stains
      .slice(start, start + INDEX_BATCH_SIZE)
      .forEach(stain => addStain(index.vocabulary, stain, index.lexicon));
  }
  return index;
}

export function isQueryTooLong(query: string): boolean {
  return query.length > MAX_QUERY_LENGTH;
}

/** Returns the first item that query names, or null for none and for ordinary laundry. */
export function findQueryItem(query: string, language: Language): ItemCode | null {
  const mentions = isQueryTooLong(query) ? [] : findItemMentions(normalizeText(query), language);
  return mentions.at(0)?.item ?? null;
}

export function runSearch(index: SearchIndex, query: string): SearchResults {
  const { lexicon, vocabulary, exposurePatterns } = index;
  const text = normalizeText(query.slice(0, MAX_EXPOSURE_TEXT_LENGTH));
  if (isQueryTooLong(query)) {
    const isExposure = describesExposure(text, [], exposurePatterns);
    return { stains: [], namedStains: [], item: null, isExposure };
  }

  const mentions = findItemMentions(text, lexicon.language);
  const isLastWordFinished =
    TRAILING_SEPARATOR.test(query) || mentions.some(mention => text.endsWith(` ${mention.text} `));
  const queryWords = parseQuery(text, isLastWordFinished, vocabulary, lexicon);
  const suggestions = suggestStainIds(queryWords, mentions).flatMap(
    id => vocabulary.stainsById.get(id) ?? []
  );
  const matches = matchNames(queryWords);
  const ranking = rankStains(
    suggestions.length === 0 ? matches : selectDescriptionMatches(matches, mentions),
    queryWords
  );
  const { namedStains } = ranking;
  const stains = [...new Set([...ranking.stains, ...suggestions])];
  const isExposure = describesExposure(text, ranking.hazardTokens, exposurePatterns);
  return {
    // For "bleach in my eyes", the partial match Eye drops would read as advice.
    stains: isExposure
      ? stains.filter(stain => isHazard(stain) || namedStains.includes(stain))
      : stains,
    namedStains,
    item: mentions.at(0)?.item ?? null,
    isExposure,
  };
}

/** Returns the best match first, and [] for a blank, filler-only, unrelated or too long query. */
export function searchStains(index: SearchIndex, query: string): StainEntry[] {
  return runSearch(index, query).stains;
}
