import { LANGUAGES, type Language } from '@/interfaces/locale.interface';
import { insertProducts } from '@/stains/rules/search.rule';
import { products, runBundledSearch } from './bundled-search';

/** Returns the ids of the rows that Home and the Library list for query. */
function listRowIds(query: string, language: Language): string[] {
  const results = runBundledSearch(query, language);
  return insertProducts(results.stains, results).map(({ id }) => id);
}

test.each<[string, Language, string]>([
  ['oxygen bleach', 'en', 'oxygen_bleach'],
  ['What is oxygen bleach?', 'en', 'oxygen_bleach'],
  ['oxigen bleach', 'en', 'oxygen_bleach'],
  ['oxi clean', 'en', 'oxygen_bleach'],
  ['bicarb', 'en', 'baking_soda'],
  ['bakingsoda', 'en', 'baking_soda'],
  ['washing-up liquid', 'en', 'dish_soap'],
  ['corn starch', 'en', 'absorbent'],
  ['glicerin', 'en', 'glycerin'],
  ['salt', 'en', 'salt'],
  ['enzyme cleaner', 'en', 'enzyme_cleaner'],
  ['carpet shampoo', 'en', 'carpet_cleaner'],
  ['ваниш', 'ru', 'oxygen_bleach'],
  ['ПЕРСОЛЬ', 'ru', 'oxygen_bleach'],
  ['пирекись', 'ru', 'peroxide'],
  ['хозяйственным мылом', 'ru', 'bar_soap'],
  ['лед', 'ru', 'ice'],
])('"%s" (%s) lists the product %s first', (query, language, productId) => {
  expect(listRowIds(query, language)[0]).toBe(productId);
});

test.each(LANGUAGES)('every %s title and alias finds its product first', language => {
  const missedNames = products.flatMap(product =>
    [product.titles[language], ...product.aliases[language]].filter(
      name => runBundledSearch(name, language).products[0] !== product
    )
  );

  expect(missedNames).toEqual([]);
});

test.each<[string, Language, string[]]>([
  ['bleach', 'en', ['bleach_spill', 'chlorine_bleach']],
  ['ammonia', 'en', ['ammonia_spill', 'ammonia']],
  ['ацетон', 'ru', ['nail_polish_remover', 'acetone']],
  ['белизна', 'ru', ['bleach_spill', 'chlorine_bleach']],
])('"%s" (%s) lists the hazard above the product', (query, language, expectedIds) => {
  expect(listRowIds(query, language).slice(0, 2)).toEqual(expectedIds);
});

test.each<[string, Language, string]>([
  ['stain remover', 'en', 'peroxide_fading'],
  ['peroxide', 'en', 'peroxide_fading'],
  ['пятновыводитель', 'ru', 'peroxide_fading'],
  ['персоль', 'ru', 'peach'],
])('the product name "%s" (%s) does not list %s', (query, language, stainId) => {
  expect(listRowIds(query, language)).not.toContain(stainId);
});

test.each(['bleach mark', 'bleached'])('"%s" lists the damage first', query => {
  expect(listRowIds(query, 'en')[0]).toBe('bleach_damage');
});

test.each(['oxyg', 'can I use oxygen bleach on wool', 'pros and cons of oxygen bleach'])(
  '"%s" lists the product',
  query => {
    expect(listRowIds(query, 'en').slice(0, 3)).toContain('oxygen_bleach');
  }
);

test.each(['c', 'ice cream', 'balsamic vinegar', 'coffee on wool', 'bleach in my eyes'])(
  '"%s" finds no product',
  query => {
    expect(runBundledSearch(query, 'en').products).toEqual([]);
  }
);
