import { LANGUAGES, type Language } from '@/interfaces/locale.interface';
import { isHazard } from '@/stains/rules/stain.rule';
import { content } from '../content/support/bundled-content';
import { runBundledSearch, searchIds } from './bundled-search';

type RankedQuery = [query: string, language: Language, expectedId: string];

test.each<RankedQuery>([
  ['oil paint and linseed oil', 'en', 'linseed_oil'],
  ['nail polish and nail polish remover', 'en', 'nail_polish_remover'],
  ['paint, tried paint thinner', 'en', 'solvent'],
  ['rust, then rust remover', 'en', 'rust_remover'],
  ['oxygen bleach and then bleach', 'en', 'bleach_spill'],
  ['paraffin wax and paraffin', 'en', 'kerosene'],
  ['масло пролила, льняное масло', 'ru', 'linseed_oil'],
  ['лак для ногтей и жидкость для снятия лака', 'ru', 'nail_polish_remover'],
  ['средство для посуды и средство для труб', 'ru', 'drain_cleaner'],
])('ranks the hazard first although "%s" repeats a word', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

test.each<RankedQuery>([
  ['cleaned cat urine with bleach', 'en', 'bleach_spill'],
  ['treated the urine stain with bleach', 'en', 'bleach_spill'],
  ['bleached the cat pee', 'en', 'bleach_spill'],
  ['cat urine with bleech', 'en', 'bleach_spill'],
  ['bleach pen', 'en', 'bleach_spill'],
  ['wine on shirt, used bleach, white cotton', 'en', 'bleach_spill'],
  ['ammonia for sweat', 'en', 'ammonia_spill'],
  ['cleaned wax with paraffin', 'en', 'kerosene'],
  ['мочу кота замыла белизной', 'ru', 'bleach_spill'],
  ['пятно мочи обработала хлоркой', 'ru', 'bleach_spill'],
  ['оттирала краску бензином', 'ru', 'petrol'],
  ['кровь нашатырём', 'ru', 'ammonia_spill'],
  ['смешала белизну с уксусом', 'ru', 'mixed_cleaners'],
])('ranks the hazard that is the remedy of "%s" first', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

test.each<RankedQuery>([
  ['blood without bleach', 'en', 'blood'],
  ['oxygen bleach on wine', 'en', 'red_wine'],
  ['coffee on my Diesel jeans', 'en', 'coffee'],
  ['кровь без хлорки', 'ru', 'blood'],
  ['лимонной кислотой ржавчину', 'ru', 'general_rust'],
  ['от белизны пожелтело', 'ru', 'bleach_damage'],
])('does not rank a hazard first for "%s"', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

test.each<[string, Language]>([
  ['wine on jacket, the dry cleaner gave up', 'en'],
  ['dry cleaner', 'en'],
  ['came back from the cleaners with a mark', 'en'],
  ['curry that no cleaner could shift', 'en'],
  ['mud from the vacuum cleaner', 'en'],
  ['gravy from the gas stove', 'en'],
  ['ketchup on acid wash jeans', 'en'],
  ['petrol blue dress with tea', 'en'],
  ['towels feel stiff', 'en'],
  ['keep socks white without using bleach', 'en'],
  ['как вернуть рубашке белизну без химии', 'ru'],
  ['вино на пиджаке, химчистка не справилась', 'ru'],
  ['химическая чистка не взяла кофе', 'ru'],
  ['чай, сушила на батарее', 'ru'],
])('lists no hazard for "%s"', (query, language) => {
  const hazards = runBundledSearch(query, language).stains.filter(isHazard);

  expect(hazards.map(({ id }) => id)).toEqual([]);
});

describe.each(LANGUAGES)('each %s name of a hazard', language => {
  const names = content.stains
    .filter(isHazard)
    .flatMap(({ titles, aliases }) => [titles[language], ...aliases[language]]);

  function listOutrankedNames(queryStart: string): string[] {
    return names.filter(
      name => !isHazard(runBundledSearch(`${queryStart} ${name}`, language).stains[0])
    );
  }

  test('ranks a hazard first after a harmless stain', () => {
    const queryStart = { en: 'ketchup, cleaned with', ru: 'кетчуп, пробовала' }[language];

    expect(listOutrankedNames(queryStart)).toEqual([]);
  });

  test('ranks a hazard first after many misspelled words', () => {
    const queryStart = { en: 'ketchap ', ru: 'кетчюп ' }[language].repeat(18);

    expect(listOutrankedNames(queryStart)).toEqual([]);
  });
});

test.each<RankedQuery>([
  ['Veet cream', 'en', 'hair_bleach'],
  ['clog remover', 'en', 'drain_cleaner'],
  ['tiki torch oil', 'en', 'kerosene'],
  ['mould spray', 'en', 'bleach_spill'],
  ['ant spray', 'en', 'pesticide'],
  ['осветляющая пудра', 'ru', 'hair_bleach'],
  ['средство от клопов', 'ru', 'pesticide'],
  ['Nair', 'en', 'hair_bleach'],
  ['milky sap', 'en', 'poisonous_sap'],
  ['млечный сок', 'ru', 'poisonous_sap'],
])(
  'ranks the hazard first for "%s", whose words also name a harmless stain',
  (query, language, expectedId) => {
    expect(searchIds(query, language)[0]).toBe(expectedId);
  }
);
