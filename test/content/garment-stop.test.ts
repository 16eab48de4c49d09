import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { distinctStains } from './support/bundled-content';
import { listSteps } from './support/guide-steps';
import { wetsStain } from './support/step-properties';
import { listViolations } from './support/violations';

function hasGarmentStop(step: Step): boolean {
  return step.stopConditions.some(({ id }) => id === 'unwashable_garment');
}

describe.each<Partial<TriageAnswers>>([
  { material: 'wool' },
  { material: 'silk' },
  { material: 'blend' },
  { material: 'unknown' },
  { delicate: true },
])('on %j', fabric => {
  test.each([{ fresh: true }, { fresh: false }, { heatExposed: true }])(
    'precedes the first water with %j',
    condition => {
      const violations = listViolations(distinctStains, ({ id }) => {
        const steps = listSteps({ stainId: id, ...fabric, ...condition });
        const wetIndex = steps.findIndex(wetsStain);
        return wetIndex !== -1 && !steps.slice(0, wetIndex).some(hasGarmentStop);
      });

      expect(violations).toEqual([]);
    }
  );
});

test('follows the cornstarch on oily wool', () => {
  const steps = listSteps({ stainId: 'cooking_oil', material: 'wool' });

  expect(steps.filter(hasGarmentStop).map(step => step.id)).toEqual(['check_dry_fabric']);
});

test('follows the urgent rinse of an earlier remover', () => {
  const steps = listSteps({
    stainId: 'coffee',
    material: 'wool',
    treatedWith: 'commercial_remover',
  });

  expect(steps.findIndex(hasGarmentStop)).toBe(1);
});

test('is absent on cotton', () => {
  expect(listSteps({ stainId: 'coffee' }).some(hasGarmentStop)).toBe(false);
});
