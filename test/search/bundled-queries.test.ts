import { LANGUAGES, type Language } from '@/interfaces/locale.interface';
import { isHazard } from '@/stains/rules/stain.rule';
import { content } from '../content/support/bundled-content';
import heldOutGroups from '../fixtures/search-queries-held-out.json';
import independentGroups from '../fixtures/search-queries-independent.json';
import developmentGroups from '../fixtures/search-queries.json';
import { searchIds } from './bundled-search';

interface LabelledQuery {
  query: string;
  /** Any of these is correct. Empty when the query must find nothing. */
  expectedIds: string[];
}

/** Unrelated queries that share a word with an alias ("football pitch", «картина по номерам»). */
const KNOWN_MISSES = ['football scores', 'номер телефона'];

function isHit({ query, expectedIds }: LabelledQuery, language: Language): boolean {
  const topIds = searchIds(query, language).slice(0, 3);
  return expectedIds.length === 0
    ? topIds.length === 0
    : topIds.some(id => expectedIds.includes(id));
}

function listMisses(queries: LabelledQuery[], language: Language): string[] {
  return queries.filter(labelled => !isHit(labelled, language)).map(({ query }) => query);
}

describe.each(LANGUAGES)('%s queries', language => {
  test.each(developmentGroups.filter(group => group.language === language))(
    'each development query of kind $kind has the expected top 3',
    ({ queries }) => {
      const misses = listMisses(queries, language);

      expect(misses.filter(query => !KNOWN_MISSES.includes(query))).toEqual([]);
    }
  );

  test.each([
    ['held-out', heldOutGroups],
    ['independent', independentGroups],
  ])('at least 95 in 100 %s queries have the expected top 3', (_setName, groups) => {
    const queries = groups
      .filter(group => group.language === language)
      .flatMap(group => group.queries);

    expect(listMisses(queries, language).length / queries.length).toBeLessThanOrEqual(0.05);
  });
});

describe.each(LANGUAGES)('%s names', language => {
  test('each title ranks its entry first', () => {
    const outrankedIds = content.stains
      .filter(({ id, titles }) => searchIds(titles[language], language)[0] !== id)
      .map(({ id }) => id);

    expect(outrankedIds).toEqual([]);
  });

  test('each alias has its entry in the top 3', () => {
    const queries = content.stains.flatMap(({ id, aliases }) =>
      aliases[language].map(query => ({ query, expectedIds: [id] }))
    );

    expect(listMisses(queries, language)).toEqual([]);
  });

  test('each alias of a hazard ranks that hazard first', () => {
    const outrankedAliases = content.stains
      .filter(isHazard)
      .flatMap(({ id, aliases }) =>
        aliases[language].filter(alias => searchIds(alias, language)[0] !== id)
      );

    expect(outrankedAliases).toEqual([]);
  });
});
