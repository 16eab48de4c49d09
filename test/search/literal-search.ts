import type { Language } from '@/interfaces/locale.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { createSearchIndex, searchStains } from '@/stains/rules/search.rule';
import { buildStain, buildStopStain } from '../support/content-builders';

function buildNames(title: string, aliases: string[]) {
  return { id: title, titles: { en: title, ru: title }, aliases: { en: aliases, ru: aliases } };
}

export function buildEntry(title: string, ...aliases: string[]): StainEntry {
  return buildStain(buildNames(title, aliases));
}

export function buildHazard(title: string, ...aliases: string[]): StainEntry {
  return buildStopStain({ ...buildNames(title, aliases), stopKind: 'hazard' });
}

/** Returns the titles that query finds. A string in entries is a title without aliases. */
export function searchTitles(
  entries: Array<StainEntry | string>,
  query: string,
  language: Language = 'en'
): string[] {
  const stains = entries.map(entry => (typeof entry === 'string' ? buildEntry(entry) : entry));
  return searchStains(createSearchIndex(stains, language), query).map(
    stain => stain.titles[language]
  );
}
