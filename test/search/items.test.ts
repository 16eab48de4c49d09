import type { Language } from '@/interfaces/locale.interface';
import type { ItemCode } from '@/stains/interfaces/codes.interface';
import { COMMON_STAIN_IDS_BY_ITEM } from '@/stains/rules/search/suggest-stains';
import { findStain } from '@/stains/rules/stain.rule';
import { content } from '../content/support/bundled-content';
import { runBundledSearch, searchIds } from './bundled-search';

describe('the item of a query', () => {
  test.each<[string, Language, ItemCode]>([
    ['coffee on seat belt', 'en', 'upholstery'],
    ['seatbelt', 'en', 'upholstery'],
    ['mud on my waxed jacket', 'en', 'waterproof'],
    ['кетчуп на вощёной куртке', 'ru', 'waterproof'],
    ['grease on my Barbour', 'en', 'waterproof'],
    ['грязь на вощеном плаще', 'ru', 'waterproof'],
    ['coffee on my trench coat', 'en', 'waterproof'],
    ['кофе на плаще', 'ru', 'waterproof'],
    ['жир на плащевке пуховика', 'ru', 'down'],
    ['кофе на барбуре', 'ru', 'waterproof'],
    ['vomit on the harness', 'en', 'upholstery'],
    ['juice in the pram', 'en', 'upholstery'],
    ['кофе на ремне безопасности', 'ru', 'upholstery'],
    ['сок в коляске', 'ru', 'upholstery'],
    ['blood on mattress', 'en', 'mattress'],
    ['pee on the MATRESS', 'en', 'mattress'],
    ['mattrass', 'en', 'mattress'],
    ['car seat', 'en', 'upholstery'],
    ['wine on couches', 'en', 'upholstery'],
    ['coffee on the carpit', 'en', 'carpet'],
    ['tea on capret', 'en', 'carpet'],
    ['shoe polish on the rug', 'en', 'carpet'],
    ['wine on the carpet by the sofa', 'en', 'carpet'],
    ['Gore-Tex', 'en', 'waterproof'],
    ['oil on a down jacket', 'en', 'down'],
    ['kids’ pyjamas', 'en', 'flame_resistant'],
    ['grass on white sneakers', 'en', 'shoes'],
    ['sweaty baseball cap', 'en', 'cap'],
    ['juice on teddy bear', 'en', 'soft_toy'],
    ['кофе на диване', 'ru', 'upholstery'],
    ['чай на деване', 'ru', 'upholstery'],
    ['сиденье автомобиля', 'ru', 'upholstery'],
    ['ковёр', 'ru', 'carpet'],
    ['пластилин с ковра', 'ru', 'carpet'],
    ['моча на матраце', 'ru', 'mattress'],
    ['пуховик', 'ru', 'down'],
    ['жир на пухавике', 'ru', 'down'],
    ['мембранная куртка', 'ru', 'waterproof'],
    ['сок на детской пижаме', 'ru', 'flame_resistant'],
    ['грязь на красовках', 'ru', 'shoes'],
    ['пот на кепке', 'ru', 'cap'],
    ['мягкая игрушка', 'ru', 'soft_toy'],
  ])('finds the item of "%s"', (query, language, expectedItem) => {
    expect(runBundledSearch(query, language).item).toBe(expectedItem);
  });

  test.each<[string, Language]>([
    ['spilled down my shirt', 'en'],
    ['candle wax jacket', 'en'],
    ['wine on a Barbour shirt', 'en'],
    ['coffee ran down jacket', 'en'],
    ['button-down shirt', 'en'],
    ['shoe polish', 'en'],
    ['waterproof mascara', 'en'],
    ['carpet beetle', 'en'],
    ['blood on mattress protector', 'en'],
    ['mud on the seat of my trousers', 'en'],
    ['cough syrup, soda and carrot', 'en'],
    ['cappuccino', 'en'],
    ['', 'en'],
    ['крем для обуви', 'ru'],
    ['тополиный пух', 'ru'],
    ['жидкий стул', 'ru'],
    ['оливка на наматраснике', 'ru'],
    ['кедровая смола', 'ru'],
  ])('returns null for "%s"', (query, language) => {
    expect(runBundledSearch(query, language).item).toBeNull();
  });
});

test('returns the item together with the named stain', () => {
  const { stains, item } = runBundledSearch('blood on mattress', 'en');

  expect([stains[0].id, item]).toEqual(['blood', 'mattress']);
});

describe('a query without a substance', () => {
  test.each([
    ['carpet', 'en', 'carpet'],
    ['gore-tex', 'en', 'waterproof'],
    ['how to clean a matress', 'en', 'mattress'],
    ['memory foam mattress', 'en', 'mattress'],
    ['диван', 'ru', 'upholstery'],
    ['как постирать пуховик', 'ru', 'down'],
  ] as const)('lists the common stains of the item for "%s"', (query, language, item) => {
    expect(searchIds(query, language)).toEqual(COMMON_STAIN_IDS_BY_ITEM[item]);
  });

  test.each<[string, Language]>([
    ['old stain', 'en'],
    ['stubborn dried marks on my shirt', 'en'],
    ['stain on the sofa', 'en'],
    ['gloop on the carpet', 'en'],
    ['старое пятно', 'ru'],
    ['въевшиеся пятна на диване', 'ru'],
  ])('ranks the unknown stain first for "%s"', (query, language) => {
    expect(searchIds(query, language)[0]).toBe('unknown_stain');
  });

  test('ranks an entry that describes the mark above the suggestions', () => {
    expect(searchIds('black spots on sofa', 'en')[0]).toBe('general_mold');
  });

  test('suggests only entries that exist', () => {
    const ids = Object.values(COMMON_STAIN_IDS_BY_ITEM).flat();

    expect(ids.filter(id => findStain(content, id) === null)).toEqual([]);
  });
});
