import type { Language } from '@/interfaces/locale.interface';
import { HINTS, SYMPTOMS } from '@/stains/rules/search/symptoms';
import { findStain } from '@/stains/rules/stain.rule';
import { content } from '../content/support/bundled-content';
import { searchIds } from './bundled-search';

type Query = [query: string, language: Language, stainId: string];

describe.each<[string, Query[]]>([
  [
    'a goal',
    [
      ['whiten whites', 'en', 'greying'],
      ['как отбелить футболку', 'ru', 'greying'],
      ['вернуть белизну', 'ru', 'greying'],
      ['застиранное бельё', 'ru', 'greying'],
      ['make my socks white again', 'en', 'greying'],
      ['bring the colour back to black jeans', 'en', 'sun_fading'],
      ['чтобы тюль стал белоснежным', 'ru', 'greying'],
      ['вернуть платью яркий цвет', 'ru', 'sun_fading'],
    ],
  ],
  [
    'a change of colour',
    [
      ['white shirt turned gray', 'en', 'greying'],
      ['shirt turned blue', 'en', 'dye_transfer'],
      ['towels turning orange', 'en', 'benzoyl_peroxide'],
      ['bleeding quilt', 'en', 'dye_transfer'],
      ['why is the pillow so yellow', 'en', 'body_oil'],
      ['my vest came out pinkish', 'en', 'dye_transfer'],
      ['майка становится розовой', 'ru', 'dye_transfer'],
      ['чёрные брюки тускнеют', 'ru', 'sun_fading'],
    ],
  ],
  [
    'a smell',
    [
      ['towels smell after washing', 'en', 'smelly_towels'],
      ['одежда пахнет', 'ru', 'musty_smell'],
      ['полотенца воняют', 'ru', 'smelly_towels'],
      ['sofa smells', 'en', 'musty_smell'],
      ['smelly carpet', 'en', 'musty_smell'],
      ['my yoga top reeks', 'en', 'smelly_sportswear'],
      ['диван пахнет', 'ru', 'musty_smell'],
      ['ковёр воняет', 'ru', 'musty_smell'],
      ['куртка пропахла костром', 'ru', 'general_fire_damage'],
    ],
  ],
  [
    'the look of a mark',
    [
      ['white marks on black t-shirt', 'en', 'deodorant'],
      ['синие точки от порошка', 'ru', 'detergent_streaks'],
      ['whitish lines on my boots', 'en', 'road_salt'],
      ['lighter patches on a hoodie', 'en', 'bleach_damage'],
      ['белёсые полосы на куртке', 'ru', 'detergent_streaks'],
      ['брюки лоснятся', 'ru', 'iron_shine'],
    ],
  ],
  [
    'a laundry accident',
    [
      ['pet hair', 'en', 'pet_hair'],
      ['washed a diaper', 'en', 'washed_nappy'],
      ['постирала памперс', 'ru', 'washed_nappy'],
      ['катышки', 'ru', 'pilling'],
      ['cardigan is now too tight', 'en', 'shrinkage'],
      ['little balls on my scarf', 'en', 'pilling'],
      ['джинсы сели', 'ru', 'shrinkage'],
      ['кофта оставляет ворсинки', 'ru', 'washed_tissue'],
    ],
  ],
  [
    'the location or occasion of a mark',
    [
      ['marks after a year in storage', 'en', 'yellowing'],
      ['streaks from the dryer', 'en', 'washer_residue'],
      ['how do I wash a collar', 'en', 'collar_soil'],
      ['пятна после хранения', 'ru', 'yellowing'],
      ['чем отстирать манжеты', 'ru', 'collar_soil'],
    ],
  ],
  [
    'a stain among everyday words',
    [
      ['the most annoying stain ever', 'en', 'unknown_stain'],
      ['такое сложное пятно', 'ru', 'unknown_stain'],
    ],
  ],
  [
    'a near miss',
    [
      ['моча кота', 'ru', 'pet_urine'],
      ['свежевыкрашенная скамейка', 'ru', 'paint'],
      ['иод', 'ru', 'iodine'],
      ['ketsup', 'en', 'ketchup'],
      ['chain grease on down jacket', 'en', 'bicycle_grease'],
    ],
  ],
])('%s', (_kind, queries) => {
  test.each(queries)('"%s" (%s) finds %s first', (query, language, stainId) => {
    expect(searchIds(query, language)[0]).toBe(stainId);
  });
});

test.each<Query>([
  ['yellow stain from curry', 'en', 'curry'],
  ['coffee stain after washing', 'en', 'coffee'],
  ['жёлтое пятно от горчицы', 'ru', 'mustard'],
])('ranks the substance of "%s" (%s) above its symptom', (query, language, stainId) => {
  expect(searchIds(query, language)[0]).toBe(stainId);
});

test.each<Query>([
  ['towels smell of petrol', 'en', 'petrol'],
  ['одежда пахнет соляркой', 'ru', 'diesel'],
])('ranks the hazard of "%s" (%s) above its symptom', (query, language, stainId) => {
  expect(searchIds(query, language)[0]).toBe(stainId);
});

test.each<[string, Language]>([
  ['stain on a yellow dress', 'en'],
  ['пятно на жёлтом платье', 'ru'],
])('does not take the colour of the garment in "%s" (%s) for yellowing', (query, language) => {
  expect(searchIds(query, language)).toEqual(['unknown_stain']);
});

test('each symptom and hint lists only entries that exist', () => {
  const ids = [...SYMPTOMS, ...HINTS].flatMap(({ stainIds }) => stainIds);

  expect(ids.filter(id => findStain(content, id) === null)).toEqual([]);
});
