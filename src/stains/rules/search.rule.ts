import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import type { Product } from '@/stains/interfaces/product.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { addSuggestions, LEADING_STAIN_COUNT } from './search/add-suggestions';
import {
  compileExposurePatterns,
  describesExposure,
  type ExposurePatterns,
} from './search/describes-exposure';
import { findItemMentions } from './search/find-item-mentions';
import {
  compileMaterialPatterns,
  findMaterial,
  type MaterialPatterns,
} from './search/find-material';
import { compileSymptomPatterns, type SymptomPatterns } from './search/find-symptom-stains';
import { createLexicon, type Lexicon } from './search/lexicon';
import { matchNames } from './search/match-names';
import { matchProducts, type ProductMatches } from './search/match-products';
import { parseQuery } from './search/parse-query';
import { hasPhrase, normalizeText } from './search/phrase-list';
import { rankStains } from './search/rank-stains';
import {
  hasSubstanceWord,
  listStainWords,
  selectDescriptionMatches,
  suggestStainIds,
} from './search/suggest-stains';
import { addProduct, addStain, createVocabulary, type Vocabulary } from './search/vocabulary';
import { isHazard } from './stain.rule';

/** Entries indexed per task. A batch fits in one frame without a JIT. */
const INDEX_BATCH_SIZE = 10;
/** Symptom patterns compiled per task. */
const PATTERN_BATCH_SIZE = 5;
/** A query that is too long to search is still read for an exposure, up to this length. */
const MAX_EXPOSURE_TEXT_LENGTH = 2000;
const TRAILING_SEPARATOR = /[\s.,!?]$/;

export interface SearchIndex {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  exposurePatterns: ExposurePatterns;
  symptomPatterns: SymptomPatterns;
  materialPatterns: MaterialPatterns;
}

export interface SearchResults extends ProductMatches {
  /** Best match first. */
  stains: StainEntry[];
  /** Those of stains that the query names, as opposed to sharing a word or a prefix with it. */
  namedStains: StainEntry[];
  /** The first item that the query names. Null for none and for ordinary laundry. */
  item: ItemCode | null;
  /** See findMaterial. */
  material: MaterialChoice | null;
  /** The query says that something was swallowed or inhaled, or reached skin or eyes. */
  isExposure: boolean;
}

export const NO_RESULTS: SearchResults = {
  stains: [],
  namedStains: [],
  products: [],
  isProductName: false,
  item: null,
  material: null,
  isExposure: false,
};

/** Within each cause, stains must be ordered most common first: the order breaks ties. */
export function createSearchIndex(
  stains: StainEntry[],
  language: Language,
  products: Product[] = []
): SearchIndex {
  const lexicon = createLexicon(language);
  const vocabulary = createVocabulary();
  stains.forEach(stain => addStain(vocabulary, stain, lexicon));
  products.forEach(product => addProduct(vocabulary, product, lexicon));
  return {
    lexicon,
    vocabulary,
    exposurePatterns: compileExposurePatterns(language),
    symptomPatterns: compileSymptomPatterns(language),
    materialPatterns: compileMaterialPatterns(language),
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like createSearchIndex, but yields to the event loop between batches of entries. */
export async function createSearchIndexInBatches(
  stains: StainEntry[],
  language: Language,
  products: Product[]
): Promise<SearchIndex> {
  const index = createSearchIndex([], language);
  for (let start = 0; start < stains.length; start += INDEX_BATCH_SIZE) {
    await yieldToEventLoop();
    stains
      .slice(start, start + INDEX_BATCH_SIZE)
      .forEach(stain => addStain(index.vocabulary, stain, index.lexicon));
  }
  await yieldToEventLoop();
  products.forEach(product => addProduct(index.vocabulary, product, index.lexicon));
  // An engine may compile a pattern at its first use, which would delay the first keystroke.
  for (let start = 0; start < index.symptomPatterns.length; start += PATTERN_BATCH_SIZE) {
    await yieldToEventLoop();
    index.symptomPatterns
      .slice(start, start + PATTERN_BATCH_SIZE)
      .forEach(([, pattern]) => hasPhrase(stains[0].titles[language], pattern));
  }
  return index;
}

export function isQueryTooLong(query: string): boolean {
  return query.length > MAX_QUERY_LENGTH;
}

function isDamage(stain: StainEntry): boolean {
  return stain.stopCause && stain.stopKind === 'damage';
}

export function runSearch(index: SearchIndex, query: string): SearchResults {
  const { lexicon, vocabulary, exposurePatterns, symptomPatterns, materialPatterns } = index;
  if (isQueryTooLong(query)) {
    const isExposure = describesExposure(
      query.slice(0, MAX_EXPOSURE_TEXT_LENGTH),
      [],
      exposurePatterns
    );
    return { ...NO_RESULTS, isExposure };
  }

  const normalizedQuery = normalizeText(query);
  const material = findMaterial(normalizedQuery, materialPatterns);
  // "fur" is also a name of pet hair, which a fur coat must not find.
  const text = material === 'fur' ? normalizedQuery.replace(' fur ', ' fabric ') : normalizedQuery;
  const mentions = findItemMentions(text, lexicon.language);
  const isLastWordFinished =
    TRAILING_SEPARATOR.test(query) || mentions.some(mention => text.endsWith(` ${mention.text} `));
  const queryWords = parseQuery(text, isLastWordFinished, vocabulary, lexicon);
  const isDescription =
    !hasSubstanceWord(queryWords, mentions) && suggestStainIds(queryWords, mentions).length > 0;
  const allMatches = matchNames(queryWords);
  const matches = isDescription ? selectDescriptionMatches(allMatches, mentions) : allMatches;
  const ranking = rankStains(matches, queryWords);
  const { namedStains } = ranking;
  const stainWords = listStainWords(matches);
  const productMatches = matchProducts(queryWords, stainWords);
  // "bleached" has the stem of a product, but names the damage.
  const isProductName = productMatches.isProductName && !namedStains.slice(0, 1).some(isDamage);
  const stains = addSuggestions(
    ranking,
    { text, queryWords, stainWords, mentions },
    vocabulary,
    symptomPatterns
  ).filter(stain => !(isProductName && isDamage(stain)));
  const isExposure = describesExposure(query, ranking.hazardTokens, exposurePatterns);
  return {
    // For "bleach in my eyes", the partial match Eye drops would read as advice.
    stains: isExposure
      ? stains.filter(stain => isHazard(stain) || namedStains.includes(stain))
      : stains,
    namedStains,
    products: isExposure ? [] : productMatches.products,
    isProductName,
    item: mentions.at(0)?.item ?? null,
    material,
    isExposure,
  };
}

/** Returns the best match first, and [] for a blank, filler-only, unrelated or too long query. */
export function searchStains(index: SearchIndex, query: string): StainEntry[] {
  return runSearch(index, query).stains;
}

/** Returns stains with products among them, below the named hazards that lead the list. */
export function insertProducts(
  stains: StainEntry[],
  { products, isProductName, namedStains }: Omit<SearchResults, 'stains'>
): (StainEntry | Product)[] {
  const firstOtherIndex = stains.findIndex(
    stain => !(isHazard(stain) && namedStains.includes(stain))
  );
  const hazardCount = firstOtherIndex === -1 ? stains.length : firstOtherIndex;
  const index = Math.max(hazardCount, isProductName ? 0 : LEADING_STAIN_COUNT);
  return [...stains.slice(0, index), ...products, ...stains.slice(index)];
}
