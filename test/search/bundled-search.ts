import type { Language } from '@/interfaces/locale.interface';
import {
  createSearchIndex,
  runSearch,
  searchStains,
  type SearchResults,
} from '@/stains/rules/search.rule';
import { content } from '../content/support/bundled-content';

export const products = Object.values(content.products);

const indexes = {
  en: createSearchIndex(content.stains, 'en', products),
  ru: createSearchIndex(content.stains, 'ru', products),
};

export function runBundledSearch(query: string, language: Language): SearchResults {
  return runSearch(indexes[language], query);
}

/** Returns the ids of the bundled entries that query finds, best first. */
export function searchIds(query: string, language: Language): string[] {
  return searchStains(indexes[language], query).map(stain => stain.id);
}
