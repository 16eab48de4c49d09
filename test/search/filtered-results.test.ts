import type { Language } from '@/interfaces/locale.interface';
import type { CauseCode } from '@/stains/interfaces/codes.interface';
import { filterSearchResults } from '@/stains/rules/library-filter.rule';
import { runBundledSearch } from './bundled-search';

function searchWithinCause(query: string, cause: CauseCode, language: Language = 'en'): string[] {
  const { stains, namedStains } = runBundledSearch(query, language);
  return filterSearchResults(stains, namedStains, cause).map(({ id }) => id);
}

test.each<[string, Language, string]>([
  ['oil', 'en', 'cooking_oil'],
  ['egg', 'en', 'egg'],
  ['lipst', 'en', 'lipstick'],
  ['масло', 'ru', 'cooking_oil'],
  ['яйцо', 'ru', 'egg'],
])('keeps the best match of "%s" first under the Food filter', (query, language, expectedId) => {
  expect(searchWithinCause(query, 'food', language)[0]).toBe(expectedId);
});

test('keeps each stain that the query names', () => {
  expect(searchWithinCause('ketchup, grass and blood', 'food')).toEqual(
    expect.arrayContaining(['ketchup', 'grass', 'blood'])
  );
});

test('keeps a hazard of another cause', () => {
  expect(searchWithinCause('pe', 'food')).toContain('petrol');
});

test('drops a completion of another cause', () => {
  expect(searchWithinCause('co', 'drink')).not.toContain('coconut_oil');
});
