import type { Language } from '@/interfaces/locale.interface';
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
    ],
  ],
  [
    'a change of colour',
    [
      ['white shirt turned gray', 'en', 'greying'],
      ['shirt turned blue', 'en', 'dye_transfer'],
      ['towels turning orange', 'en', 'benzoyl_peroxide'],
      ['bleeding quilt', 'en', 'dye_transfer'],
    ],
  ],
  [
    'a smell',
    [
      ['towels smell after washing', 'en', 'smelly_towels'],
      ['одежда пахнет', 'ru', 'musty_smell'],
      ['полотенца воняют', 'ru', 'smelly_towels'],
    ],
  ],
  [
    'the look of a mark',
    [
      ['white marks on black t-shirt', 'en', 'deodorant'],
      ['синие точки от порошка', 'ru', 'detergent_streaks'],
    ],
  ],
  [
    'a laundry accident',
    [
      ['pet hair', 'en', 'pet_hair'],
      ['washed a diaper', 'en', 'washed_nappy'],
      ['постирала памперс', 'ru', 'washed_nappy'],
      ['катышки', 'ru', 'pilling'],
    ],
  ],
  [
    'a near miss',
    [
      ['моча кота', 'ru', 'pet_urine'],
      ['свежевыкрашенная скамейка', 'ru', 'paint'],
      ['иод', 'ru', 'iodine'],
      ['ketsup', 'en', 'ketchup'],
    ],
  ],
])('%s', (_kind, queries) => {
  test.each(queries)('"%s" (%s) finds %s first', (query, language, stainId) => {
    expect(searchIds(query, language)[0]).toBe(stainId);
  });
});
