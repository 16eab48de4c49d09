import { ITEM_CODES, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { getFirstAid } from '@/stains/rules/stain.rule';
import { content, stepRecords, treatableStains } from './support/bundled-content';
import { listBranchSteps, listSteps } from './support/guide-steps';
import { SATURATING_TECHNIQUES, usesAgent } from './support/step-properties';
import { listViolations } from './support/violations';

test.each([false, true])('machine-washed down is tumble-dried, heatExposed=%s', heatExposed => {
  const violations = listViolations(treatableStains, ({ id }) => {
    const steps = listSteps({ stainId: id, item: 'down', material: 'polyester', heatExposed });
    const techniques = steps.map(step => step.technique);
    return techniques.includes('machine_wash') && !techniques.includes('tumble_dry');
  });

  expect(violations).toEqual([]);
});

test.each(['toner', 'hot_glue', 'adhesive_residue', 'chewing_gum'])(
  'down is dried without heat after %s, which melts',
  stainId => {
    const steps = listSteps({ stainId, item: 'down', material: 'polyester' });

    expect(steps.at(-1)?.id).toBe('fan_dry_down');
  }
);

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

test.each(ITEM_CODES)(
  'a remover spill on %s is rinsed when the remover is also an answer',
  item => {
    const steps = listSteps({ stainId: 'remover_spill', item, treatedWith: 'commercial_remover' });

    expect(steps.map(step => step.kind)).toContain('rinse');
  }
);

test('down is not machine-washed after a solvent, which rules out the dryer', () => {
  const violations = listViolations(treatableStains, ({ id }) =>
    listSteps({
      stainId: id,
      item: 'down',
      treatedWith: 'commercial_remover',
      treatedProducts: ['alcohol'],
    }).some(step => step.technique === 'machine_wash')
  );

  expect(violations).toEqual([]);
});

test.each<[Partial<TriageAnswers>, CleaningAgent[]]>([
  [
    { stainId: 'tomato_sauce', item: 'carpet', material: 'polyester' },
    ['dish_soap', 'vinegar', 'alcohol'],
  ],
  [
    { stainId: 'pizza', item: 'upholstery', material: 'polyester' },
    ['dish_soap', 'enzyme_cleaner', 'alcohol'],
  ],
  [
    { stainId: 'red_wine', item: 'upholstery', material: 'wool' },
    ['dish_soap', 'vinegar', 'alcohol'],
  ],
  [
    { stainId: 'red_wine', item: 'carpet', material: 'unknown' },
    ['dish_soap', 'glycerin', 'carpet_cleaner'],
  ],
  [
    { stainId: 'pet_urine', item: 'upholstery', material: 'unknown' },
    ['dish_soap', 'carpet_cleaner'],
  ],
  [{ stainId: 'ballpoint_ink', item: 'mattress' }, ['glycerin', 'dish_soap', 'carpet_cleaner']],
])('%j escalates through %j', (answers, expectedAgents) => {
  const applications = listSteps(answers).filter(step => step.kind === 'apply');

  expect(applications.map(step => step.cleaningAgent)).toEqual(expectedAgents);
});

test('a flame-resistant guide asks about bleach and peroxide first', () => {
  expect(listSteps({ stainId: 'blood', item: 'flame_resistant' })[0].id).toBe('check_flame_finish');
});

test('confirmed bleach is rinsed out of a flame-resistant item before it dries', () => {
  const steps = listBranchSteps(
    { stainId: 'blood', item: 'flame_resistant' },
    'check_flame_finish'
  );

  expect(steps.map(step => step.kind)).toEqual(['rinse', 'dry']);
});

test('the first step of a silk guide names a tie as unwashable', () => {
  const [firstStep] = listSteps({ stainId: 'red_wine', material: 'silk' });

  expect(firstStep.stopConditions.at(-1)?.text).toEqual({
    en: expect.stringContaining('tie'),
    ru: expect.stringContaining('галстук'),
  });
});

test('no step says to buy a product, because it may be one that failed its test', () => {
  expect(listViolations(stepRecords, ({ text }) => /\bbuy\b/i.test(text.en))).toEqual([]);
});

test('every absorbent warns against wet fabric', () => {
  const violations = listViolations(
    stepRecords.filter(step => step.cleaningAgent === 'absorbent'),
    step => !step.warningIds.includes('dry_fabric_only')
  );

  expect(violations).toEqual([]);
});

// A user who skips one product for this reason gets the next one as its substitute.
test.each<[CleaningAgent[], RegExp]>([
  [['alcohol', 'acetone', 'prewash_remover'], /rubbery print.*coating.*acetate.*viscose.*silk/],
  [['vinegar', 'citric_acid'], /metal.*acetate.*viscose/],
])('the spot tests of %j on clothes all warn about %s', (agents, expectedPattern) => {
  const spotTests = treatableStains
    .flatMap(({ id }) => listSteps({ stainId: id }))
    .filter(step => step.requiresSpotTest && usesAgent(step, agents));

  const violations = listViolations(spotTests, step => {
    const [warningId] = content.steps[step.id].warningIds;
    return !expectedPattern.test(content.warnings[warningId].en);
  });

  expect(violations).toEqual([]);
});

test('dye transfer warns about self-bleeding before any soak, also without liquid detergent', () => {
  const [firstStep] = listSteps({ stainId: 'dye_transfer', excludedAgents: ['laundry_detergent'] });

  expect(firstStep.warnings[0].en).toContain('Item bled onto itself');
});

test.each(['musty_smell', 'smelly_sportswear'])('down is washed whole for %s', stainId => {
  const steps = listSteps({ stainId, item: 'down', material: 'nylon' });

  expect(steps.map(step => step.id)).toContain('wash_soiled_down');
});

test.each<[Partial<TriageAnswers>, string]>([
  [{ stainId: 'coffee', item: 'flame_resistant', treatedWith: 'bleach' }, 'Let no one wear it'],
  [{ stainId: 'remover_spill', item: 'flame_resistant' }, 'Let no one wear it'],
  [{ stainId: 'detergent_spill', item: 'soft_toy' }, 'Before a child gets it back'],
])('the result of %j is titled "%s"', (answers, expectedTitle) => {
  const lastStep = listSteps(answers).at(-1)!;

  expect(content.steps[lastStep.id].resultMessage?.title.en).toBe(expectedTitle);
});

test('a soiled soft toy is rinsed through when no wash product is left', () => {
  const steps = listSteps({
    stainId: 'urine',
    item: 'soft_toy',
    material: 'unknown',
    excludedAgents: ['wool_wash'],
  });

  expect(steps.map(step => step.technique)).toContain('hand_wash');
});

test.each<[Partial<TriageAnswers>, boolean]>([
  [{ stainId: 'permanent_marker', item: 'mattress' }, false],
  [{ stainId: 'permanent_marker', item: 'carpet', material: 'unknown' }, false],
  [{ stainId: 'permanent_marker', item: 'carpet', material: 'polyester' }, true],
  [{ stainId: 'permanent_marker', item: 'mattress', treatedWith: 'bleach' }, true],
  [{ stainId: 'acrylic_paint', item: 'mattress' }, true],
  [{ stainId: 'acrylic_paint', item: 'mattress', fresh: false }, false],
  [{ stainId: 'india_ink', item: 'upholstery', fresh: false }, false],
  [{ stainId: 'acrylic_paint', item: 'mattress', heatExposed: true }, true],
  [{ stainId: 'paint', item: 'carpet', heatExposed: true }, true],
  [{ stainId: 'india_ink', fresh: false }, true],
])('%j has a guide: %s', (answers, expected) => {
  expect(listSteps(answers).length > 0).toBe(expected);
});
