import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listRequiredSteps } from '@/stains/rules/guide-steps.rule';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/content-builders';
import { content, distinctStains, stepRecords, treatableStains } from './support/bundled-content';
import { wetsStain } from './support/step-properties';
import { listViolations } from './support/violations';

function listSteps(overrides: Partial<TriageAnswers>): Step[] {
  const result = evaluateTriage(content, buildTriageAnswers(overrides));
  return result.kind === 'stop' ? [] : result.guide.steps;
}

function listAppliedAgents(steps: Step[]): (CleaningAgent | null)[] {
  return steps.filter(step => step.kind === 'apply').map(step => step.cleaningAgent);
}

test.each<[string, CleaningAgent[]]>([
  ['coffee', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['red_wine', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['cooking_oil', ['absorbent', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
  ['chewing_gum', ['ice', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
  ['grass_and_mud', ['enzyme_detergent', 'laundry_detergent', 'alcohol', 'oxygen_bleach']],
])('%s on cotton escalates through %j', (stainId, expectedAgents) => {
  expect(listAppliedAgents(listSteps({ stainId }))).toEqual(expectedAgents);
});

test.each(['smoothie', 'baby_food', 'pizza', 'gelatin', 'icing', 'fish_oil', 'tattoo_ink'])(
  '%s is treated with enzymes first',
  stainId => {
    expect(listAppliedAgents(listSteps({ stainId }))[0]).toBe('enzyme_detergent');
  }
);

test.each(['ranch', 'steak', 'bolognese', 'burger', 'trifle'])('%s is protein and fat', alias => {
  const stain = treatableStains.find(({ aliases }) => aliases.en.includes(alias));

  expect(stain?.treatmentId).toBe('protein_fat');
});

test.each<[string, Partial<TriageAnswers>, string]>([
  ['milky_coffee', { color: 'dark' }, 'oxygen_soak_dark'],
  ['milky_coffee', { material: 'denim' }, 'oxygen_wash_denim'],
  ['cooking_oil', { excludedAgents: ['absorbent'] }, 'absorb_oil_baking_soda'],
  ['motor_oil', {}, 'grease_remover_spot'],
  ['hair_dye', { item: 'carpet', material: 'polyester' }, 'dab_glycerin_undiluted'],
  ['hair_dye', { item: 'carpet', material: 'polyester', color: 'white' }, 'dab_peroxide_carpet'],
])('the guide for %s with %j has the step %s', (stainId, answers, expectedStepId) => {
  expect(listSteps({ stainId, ...answers }).map(step => step.id)).toContain(expectedStepId);
});

test.each([
  ['coffee', 1],
  ['curry', 2],
  ['ballpoint_ink', 6],
])('%s on colored cotton is bleached for at most %i h', (stainId, expectedHours) => {
  const soak = listSteps({ stainId, color: 'colored' }).find(
    step => step.kind === 'apply' && step.cleaningAgent === 'oxygen_bleach'
  );

  expect(soak?.maxTimerSeconds).toBe(expectedHours * 3600);
});

test('laundry soap is never rubbed into dark fabric', () => {
  const violations = listViolations(distinctStains, ({ id }) =>
    listAppliedAgents(listSteps({ stainId: id, color: 'dark' })).includes('bar_soap')
  );

  expect(violations).toEqual([]);
});

test('coffee that is gone at the first check needs only detergent', () => {
  const requiredSteps = listRequiredSteps(listSteps({ stainId: 'coffee' }));

  expect(listAppliedAgents(requiredSteps)).toEqual(['laundry_detergent']);
});

test('ink is first aired directly before its machine wash', () => {
  const techniques = listSteps({ stainId: 'ballpoint_ink' }).map(step => step.technique);

  expect(techniques[techniques.indexOf('ventilate') + 1]).toBe('machine_wash');
});

test('a warm oxygen bleach soak accepts only a warm spot test', () => {
  const violations = listViolations(
    stepRecords.filter(step => step.cleaningAgent === 'oxygen_bleach' && step.usesHeat),
    ({ testIds = [] }) => testIds.some(id => !content.steps[id].usesHeat)
  );

  expect(violations).toEqual([]);
});

test('white denim is never soaked in oxygen bleach', () => {
  const violations = listViolations(treatableStains, ({ id }) =>
    listSteps({ stainId: id, material: 'denim', color: 'white' }).some(
      step => step.cleaningAgent === 'oxygen_bleach' && step.technique === 'soak'
    )
  );

  expect(violations).toEqual([]);
});

test('the wash of a blend needs no spot test of its own', () => {
  const violations = listViolations(treatableStains, ({ id }) =>
    listSteps({ stainId: id, material: 'blend' }).some(
      step => step.section === 'closing' && step.requiresSpotTest
    )
  );

  expect(violations).toEqual([]);
});

test.each([false, true])('machine-washed down is tumble-dried, heatExposed=%s', heatExposed => {
  const violations = listViolations(treatableStains, ({ id }) => {
    const steps = listSteps({ stainId: id, item: 'down', material: 'polyester', heatExposed });
    const techniques = steps.map(step => step.technique);
    return techniques.includes('machine_wash') && !techniques.includes('tumble_dry');
  });

  expect(violations).toEqual([]);
});

describe('wash temperature', () => {
  const COLORED: Partial<TriageAnswers> = { color: 'colored' };
  const POLYCOTTON: Partial<TriageAnswers> = { material: 'blend', fibres: ['cotton', 'polyester'] };

  test.each<[string, Partial<TriageAnswers>, number]>([
    ['cooking_oil', COLORED, 60],
    ['cooking_oil', POLYCOTTON, 60],
    ['cooking_oil', { excludedAgents: ['laundry_detergent'] }, 60],
    ['cooking_oil', { color: 'dark' }, 40],
    ['cooking_oil', { material: 'nylon' }, 40],
    ['lipstick', COLORED, 60],
    ['motor_oil', POLYCOTTON, 60],
    ['candle_wax', { color: 'white' }, 40],
    ['chocolate', COLORED, 30],
    ['grass', COLORED, 40],
    ['sweat', COLORED, 40],
    ['sweat', { excludedAgents: ['enzyme_detergent'] }, 30],
    ['coffee', COLORED, 60],
    ['red_wine', POLYCOTTON, 60],
    ['red_wine', { color: 'dark' }, 40],
    ['tomato_sauce', COLORED, 40],
    ['mustard', { color: 'white' }, 40],
    ['mustard', COLORED, 40],
  ])('the first wash of %s with %j is limited to %i °C', (stainId, answers, expectedCelsius) => {
    const [wash] = listSteps({ stainId, ...answers }).filter(step => step.kind === 'wash');

    expect(parseFloat(wash.amounts[0].metric.en)).toBe(expectedCelsius);
  });
});

test('a solvent-based remover is aired before the first machine wash', () => {
  const steps = listSteps({ stainId: 'motor_oil' });
  const washIndex = steps.findIndex(step => step.technique === 'machine_wash');

  expect(steps[washIndex - 1].id).toBe('air_solvent');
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

describe('the stop for an unwashable garment', () => {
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
