import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { content, stepRecords, treatableStains } from './support/bundled-content';
import { listSteps } from './support/guide-steps';
import { SATURATING_TECHNIQUES } from './support/step-properties';
import { listViolations } from './support/violations';

test.each([false, true])('machine-washed down is tumble-dried, heatExposed=%s', heatExposed => {
  const violations = listViolations(treatableStains, ({ id }) => {
    const steps = listSteps({ stainId: id, item: 'down', material: 'polyester', heatExposed });
    const techniques = steps.map(step => step.technique);
    return techniques.includes('machine_wash') && !techniques.includes('tumble_dry');
  });

  expect(violations).toEqual([]);
});

test('the first step after bleach on upholstery says to replace a seat belt', () => {
  const [firstStep] = listSteps({ stainId: 'vomit', item: 'upholstery', treatedWith: 'bleach' });

  expect(firstStep.text.en).toMatch(/seat belt.*Replace/);
});

describe('soiled items', () => {
  const DOWN: Partial<TriageAnswers> = { item: 'down', material: 'polyester' };

  test.each(['vomit', 'urine'])('down is washed whole after %s', stainId => {
    const stepIds = listSteps({ stainId, ...DOWN }).map(step => step.id);

    expect(stepIds.slice(-2)).toEqual(['wash_soiled_down', 'tumble_dry_down']);
  });

  test('down without a wash product is wiped and dried without heat', () => {
    const steps = listSteps({
      stainId: 'urine',
      ...DOWN,
      excludedAgents: ['down_wash', 'wool_wash'],
    });

    expect(steps.slice(-2).map(step => step.id)).toEqual(['sponge_soiled_down', 'fan_dry_down']);
  });

  test('a step that vacuums a carpet after vomit warns about illness', () => {
    const violations = listViolations(
      listSteps({ stainId: 'vomit', item: 'carpet' }),
      ({ text, warnings }) =>
        /vacuum/i.test(text.en) && !warnings.some(({ en }) => /\bill\b/.test(en))
    );

    expect(violations).toEqual([]);
  });
});

test('the things to avoid on a mattress name steam at most once', () => {
  const violations = listViolations(
    treatableStains,
    stain =>
      getFirstAid(content, stain, 'mattress').avoid.filter(({ en }) => /steam/i.test(en)).length > 1
  );

  expect(violations).toEqual([]);
});

test('advice for fuel on a carpet says to call from outside', () => {
  const fuelIds = ['petrol', 'diesel', 'fuel_oil', 'kerosene', 'lighter_fluid'];

  const violations = listViolations(
    content.stains.filter(stain => fuelIds.includes(stain.id)),
    stain => !getFirstAid(content, stain, 'carpet').advice.en.includes('from outside')
  );

  expect(violations).toEqual([]);
});

test('every wash of a soft toy first excludes one with electronics', () => {
  const violations = listViolations(
    stepRecords.filter(
      ({ items, technique }) =>
        items?.includes('soft_toy') && SATURATING_TECHNIQUES.includes(technique)
    ),
    ({ text }) => !text.en.startsWith('Electronics inside')
  );

  expect(violations).toEqual([]);
});
