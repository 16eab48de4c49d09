import type { Language } from '@/interfaces/locale.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import { runBundledSearch, searchIds } from './bundled-search';

type Query = [query: string, language: Language, expectedMaterial: MaterialChoice];

test.each<Query>([
  ['blood on wool jumper', 'en', 'wool'],
  ['tea on CASHMERE', 'en', 'wool'],
  ['red wine on silk dress', 'en', 'silk'],
  ['ink on leather sofa', 'en', 'leather'],
  ['red wine on suede shoes', 'en', 'suede'],
  ['red wine on fur coat', 'en', 'fur'],
  ['coffee on jute rug', 'en', 'jute'],
  ['oil on a rayon blouse', 'en', 'viscose'],
  ['remove gum from jeans', 'en', 'denim'],
  ['cotton candy on linen', 'en', 'linen'],
  ['кровь на шерстяном свитере', 'ru', 'wool'],
  ['вино на шёлке', 'ru', 'silk'],
  ['ручка на кожаном диване', 'ru', 'leather'],
  ['соль на замше', 'ru', 'suede'],
  ['тональник на воротнике шубы', 'ru', 'fur'],
  ['помада на норке', 'ru', 'fur'],
  ['моча на овчине', 'ru', 'suede'],
  ['вино на шубе', 'ru', 'fur'],
  ['кофе на норковой шубе', 'ru', 'fur'],
  ['трава на джинсах', 'ru', 'denim'],
  ['чай на хлопке', 'ru', 'cotton'],
])('"%s" (%s) names %s', (query, language, expectedMaterial) => {
  expect(runBundledSearch(query, language).material).toBe(expectedMaterial);
});

test.each<Query>([
  ['wine on a cotton and silk scarf', 'en', 'silk'],
  ['кофе на свитере из хлопка с кашемиром', 'ru', 'wool'],
])('the blend in "%s" (%s) counts as %s', (query, language, expectedMaterial) => {
  expect(runBundledSearch(query, language).material).toBe(expectedMaterial);
});

test.each<[string, Language]>([
  ['coffee on shirt', 'en'],
  ['leather dye', 'en'],
  ['cotton candy', 'en'],
  ['rust from steel wool', 'en'],
  ['jeans rubbed off on the sofa', 'en'],
  ['blood on bed linen', 'en'],
  ['coffee on mink blanket', 'en'],
  ['пятно от шубы', 'ru'],
  ['cat fur on coat', 'en'],
  ['wine on faux fur coat', 'en'],
  ['селёдка под шубой', 'ru'],
  ['кофе на искусственной шубе', 'ru'],
  ['кошачья шерсть', 'ru'],
  ['льняное масло', 'ru'],
  ['шелковица', 'ru'],
  ['краска для замши', 'ru'],
  ['диван окрасился от джинсов', 'ru'],
])('"%s" (%s) names no fabric', (query, language) => {
  expect(runBundledSearch(query, language).material).toBeNull();
});

test('a fur coat is not taken for pet hair', () => {
  expect(searchIds('stain on fur coat', 'en')).toEqual(['unknown_stain']);
});
