import { isLimitedByUnknownFibres } from '@/stains/rules/guide-kind.rule';
import { buildStoredGuide } from '../support/case-builders';

test.each([
  ['blend', true],
  ['unknown', true],
  ['wool', false],
] as const)('isLimitedByUnknownFibres for material=%s is %s', (material, expected) => {
  expect(isLimitedByUnknownFibres(buildStoredGuide(), { material, fibres: [] })).toBe(expected);
});

test('a rinse-only guide is not limited by unknown fibres', () => {
  const rinseOnlyGuide = buildStoredGuide({ conditions: { treated: ['bleach', 'unknown'] } });

  expect(isLimitedByUnknownFibres(rinseOnlyGuide, { material: 'unknown', fibres: [] })).toBe(false);
});
