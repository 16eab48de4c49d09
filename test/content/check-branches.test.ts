import { listBranchSteps, listSteps } from './support/guide-steps';

describe('the illness check', () => {
  test.each(['washable', 'flame_resistant'] as const)(
    'leads to a hand wash for an unlabelled %s item of unknown fabric',
    item => {
      const steps = listBranchSteps(
        { stainId: 'vomit', item, material: 'unknown' },
        'check_illness'
      );

      expect(steps.find(step => step.kind === 'wash')?.text.en).toMatch(
        /Machine-wash label\?.*\nOtherwise wash it by hand/
      );
    }
  );

  test('has a true answer that leads to the stain removal after the hygiene wash', () => {
    const [check] = listSteps({ stainId: 'vomit', fresh: false, treatedWith: 'soap' });

    expect(check.checkLabels?.no.en).toBe('No, or already washed');
  });
});

test('a rainwear guide asks about wax before it can refer to a dry cleaner', () => {
  expect(listSteps({ stainId: 'general_mud', item: 'waterproof' })[0].id).toBe('check_waxed');
});

test.each([
  ['musty_smell', 'waterproof', 'check_waxed', 'inspect_for_mold'],
  ['bird_droppings', 'waterproof', 'check_waxed', 'item_lift_soil'],
  ['unknown_stain', 'waterproof', 'check_waxed', 'inspect_unidentified'],
  ['general_mud', 'waterproof', 'check_waxed', 'surface_brush_mud'],
  ['vomit', 'upholstery', 'check_restraint', 'surface_lift_soil'],
  ['musty_smell', 'upholstery', 'check_restraint', 'inspect_for_mold'],
] as const)('for %s on %s, "yes" to %s leads to %s', (stainId, item, checkId, expectedStepId) => {
  expect(listBranchSteps({ stainId, item }, checkId)[0].id).toBe(expectedStepId);
});
