import type { TreatedCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import { getHighestRiskCode, isToxicMixture } from '@/stains/rules/treated-products.rule';
import { buildStain, buildStopStain } from '../support/content-builders';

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
  expect(isToxicMixture(buildStain(), products)).toBe(expected);
});

test.each([
  ['urine', buildStain({ treatmentId: 'urine' })],
  ['a hazard', buildStopStain({ stopKind: 'hazard' })],
])('bleach alone on %s is a toxic mixture', (_description, stain) => {
  expect(isToxicMixture(stain, ['bleach'])).toBe(true);
});

test('the entry for mixed cleaners keeps its own first action', () => {
  const stain = buildStopStain({ id: 'mixed_cleaners', stopKind: 'hazard' });

  expect(isToxicMixture(stain, ['bleach', 'vinegar'])).toBe(false);
});
