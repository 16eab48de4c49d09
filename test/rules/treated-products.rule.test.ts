import type { TreatedCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import { getHighestRiskCode, isToxicMixture } from '@/stains/rules/treated-products.rule';

test.each<[TreatedProduct[], TreatedCode | null]>([
  [[], null],
  [['soap', 'water'], 'soap'],
  [['soap', 'commercial_remover'], 'commercial_remover'],
  [['unknown', 'vinegar'], 'unknown'],
  [['bleach', 'unknown'], 'bleach'],
])('the highest risk of %j is %s', (products, expectedCode) => {
  expect(getHighestRiskCode(products)).toBe(expectedCode);
});

test.each<TreatedProduct>(['vinegar', 'salt', 'peroxide', 'alcohol'])(
  '%s counts as a commercial remover',
  product => {
    expect(getHighestRiskCode([product])).toBe('commercial_remover');
  }
);

test.each<[TreatedProduct[], boolean]>([
  [['bleach', 'vinegar'], true],
  [['bleach', 'unknown'], true],
  [['bleach', 'water'], false],
  [['salt', 'vinegar'], false],
])('isToxicMixture for %j is %s', (products, expected) => {
  expect(isToxicMixture(products)).toBe(expected);
});
