import { LANGUAGES } from '@/interfaces/locale.interface';
import { formatSupplyLabel } from '@/stains/rules/supply-label.rule';
import { content } from './support/bundled-content';

/** At most two lines beside "I don't have it" at 390 dp. */
const MAX_PRODUCT_NAME_LENGTH = 30;

test.each([
  ['dish_soap', /Clear.*not for dishwashers/, /бесцветное, не для посудомойки/],
  ['laundry_detergent', /bleach-free/, /без отбеливателя/],
  ['washing_powder', /chlorine-free/, /без хлора/],
  ['wool_wash', /enzyme-free/, /без энзимов/],
  ['prewash_remover', /chlorine-free/, /без хлора/],
  ['enzyme_cleaner', /bleach-free/, /без отбеливателя/],
  ['carpet_cleaner', /safe for wool, no bleach/, /для шерсти, без отбеливателя/],
  ['vinegar', /5%/, /9%, не эссенция/],
  ['baking_soda', /not washing soda/, /не кальцинированная/],
  ['dry_baking_soda', /not washing soda/, /не кальцинированная/],
  ['oxygen_bleach', /not chlorine/, /не «Белизна»/],
  ['peroxide', /3%/, /3%.*не пергидроль/],
  ['alcohol', /70%, not surgical spirit/, /70%.*7 частей на 3 части воды/],
  ['acetone', /clear, oil-free/, /бесцветная.*без масел/],
  ['basin', /not one used for food/, /не для продуктов/],
])('the label of %s has its safety qualifier', (id, englishPattern, russianPattern) => {
  expect(formatSupplyLabel(content.supplies[id], 'en')).toMatch(englishPattern);
  expect(formatSupplyLabel(content.supplies[id], 'ru')).toMatch(russianPattern);
});

describe.each(LANGUAGES)('%s product names', language => {
  const names = Object.values(content.supplies)
    .filter(supply => supply.agent !== undefined)
    .map(supply => supply[language]);

  test('are short', () => {
    expect(names.filter(name => name.length > MAX_PRODUCT_NAME_LENGTH)).toEqual([]);
  });

  test('hold no qualifier', () => {
    expect(names.filter(name => /[,(]/.test(name))).toEqual([]);
  });
});
