import { MATERIAL_CODES, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listRequiredSteps } from '@/stains/rules/guide-steps.rule';
import { content, distinctStains, stepRecords, treatableStains } from './support/bundled-content';
import { listSteps } from './support/guide-steps';
import { listViolations } from './support/violations';

function listAppliedAgents(steps: Step[]): (CleaningAgent | null)[] {
  return steps.filter(step => step.kind === 'apply').map(step => step.cleaningAgent);
}

test.each<[string, CleaningAgent[]]>([
  ['coffee', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['red_wine', ['laundry_detergent', 'vinegar', 'alcohol', 'enzyme_detergent', 'oxygen_bleach']],
  ['cooking_oil', ['absorbent', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
  ['chewing_gum', ['ice', 'dish_soap', 'prewash_remover', 'alcohol', 'oxygen_bleach']],
  ['candle_wax', ['ice', 'prewash_remover', 'dish_soap', 'alcohol', 'oxygen_bleach']],
  ['chocolate', ['enzyme_detergent', 'dish_soap', 'prewash_remover', 'vinegar', 'oxygen_bleach']],
  ['ballpoint_ink', ['alcohol', 'laundry_detergent', 'prewash_remover', 'oxygen_bleach']],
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
  ['ballpoint_ink', 2],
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

test('a solvent-based remover is aired before the first machine wash', () => {
  const steps = listSteps({ stainId: 'motor_oil' });
  const washIndex = steps.findIndex(step => step.technique === 'machine_wash');

  expect(steps[washIndex - 1].id).toBe('air_solvent');
});

test.each(MATERIAL_CODES)(
  'a stain that has a guide on %s when old also has one when fresh',
  material => {
    const violations = listViolations(
      distinctStains,
      ({ id }) =>
        listSteps({ stainId: id, material, fresh: false }).length > 0 &&
        listSteps({ stainId: id, material, fresh: true }).length === 0
    );

    expect(violations).toEqual([]);
  }
);

test.each(['detergent_streaks', 'shampoo', 'bubble_mixture'])(
  '%s gets no more detergent',
  stainId => {
    expect(listAppliedAgents(listSteps({ stainId }))).toEqual(['vinegar']);
  }
);

test.each(['dye_run_load', 'greying', 'yellowing', 'musty_smell'])(
  '%s excludes children’s sleepwear before oxygen bleach',
  stainId => {
    const bleachTest = listSteps({ stainId }).find(step => step.cleaningAgent === 'oxygen_bleach');

    expect(bleachTest?.warnings[0].en).toContain('children’s sleepwear');
  }
);

test.each<[Partial<TriageAnswers>, CleaningAgent]>([
  [{ stainId: 'nail_polish' }, 'acetone'],
  [{ stainId: 'ballpoint_ink', item: 'upholstery' }, 'alcohol'],
  [{ stainId: 'pet_urine', item: 'carpet' }, 'enzyme_cleaner'],
])('a second attempt at %j still uses %s', (answers, agent) => {
  const steps = listSteps({ ...answers, fresh: false, previousAgents: [agent, 'dish_soap'] });

  expect(listAppliedAgents(steps)).toContain(agent);
});
