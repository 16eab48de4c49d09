import type { Guide } from '@/stains/interfaces/guide.interface';
import { isLimitedByUnknownFibres } from '@/stains/rules/guide-kind.rule';
import { buildCaseAtStep } from '../support/case-builders';

const guide = buildCaseAtStep(null).guide!;

test.each([
  ['blend', true],
  ['unknown', true],
  ['wool', false],
] as const)('isLimitedByUnknownFibres for material=%s is %s', (material, expected) => {
  expect(isLimitedByUnknownFibres(guide, material)).toBe(expected);
});

test('a rinse-only guide is not limited by unknown fibres', () => {
  const rinseOnlyGuide: Guide = { ...guide, conditions: { treated: ['bleach', 'unknown'] } };

  expect(isLimitedByUnknownFibres(rinseOnlyGuide, 'unknown')).toBe(false);
});
