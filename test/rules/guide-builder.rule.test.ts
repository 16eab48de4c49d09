import type { Variant } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import {
  buildContent,
  buildContentWithTreatment,
  buildLocalText,
  buildSharedSteps,
  buildStages,
  buildStain,
  buildVariant,
} from '../support/content-builders';
import { evaluateGuide } from '../support/guide-evaluation';
import { buildContentWithSteps } from '../support/step-overrides';

const TWO_STAGES = { stages: buildStages(['dish_soap'], ['vinegar']) };
const WASH_AND_DRY = { closingListIds: ['wash', 'dry'] };

function evaluateVariant(variant: Partial<Variant>, answers: Partial<TriageAnswers> = {}) {
  return evaluateGuide(buildContentWithTreatment({ variants: [buildVariant(variant)] }), answers);
}

describe('steps', () => {
  test('each stage expands into its test, application, rinse and check', () => {
    expect(evaluateVariant(TWO_STAGES).stepIds).toEqual([
      'dish_soap',
      'rinse',
      'check',
      'vinegar_test',
      'vinegar',
      'rinse.2',
      'check.2',
      'dry',
    ]);
  });

  test('warning and stop condition ids resolve to their texts', () => {
    const { steps } = evaluateVariant(TWO_STAGES).guide;

    expect(steps.find(step => step.id === 'vinegar')).toMatchObject({
      warnings: [buildLocalText('Never mix')],
      stopConditions: [
        { id: 'dye_runs', text: buildLocalText('Stop if dye runs'), reason: 'user_stop' },
      ],
    });
  });

  test('a warning is shown only on the first step that has it', () => {
    const content = buildContentWithSteps(
      { vinegar_test: { warningIds: ['never_mix'] } },
      TWO_STAGES
    );

    const { steps } = evaluateGuide(content).guide;

    expect(steps.filter(step => step.warnings.length > 0).map(step => step.id)).toEqual([
      'vinegar_test',
    ]);
  });

  test('no check follows a closing wash', () => {
    const content = buildContentWithSteps({ wash: { followUpListIds: ['check'] } }, WASH_AND_DRY);

    expect(evaluateGuide(content).stepIds.slice(-2)).toEqual(['wash', 'dry']);
  });

  test('no closing wash follows a stage that is a wash', () => {
    const { stepIds } = evaluateVariant({ ...WASH_AND_DRY, stages: buildStages(['wash']) });

    expect(stepIds).toEqual(['wash', 'dry']);
  });

  test('a wash for a stain that is gone is not chosen before a check confirms that', () => {
    expect(evaluateVariant({ closingListIds: ['warm_wash'] }).stepIds.at(-1)).toBe('wash');
  });

  test('a carpet is never rinsed under running water', () => {
    expect(evaluateVariant({}, { item: 'carpet' }).stepIds).toEqual([
      'dish_soap_test',
      'dish_soap',
      'blot_rinse',
      'check',
      'dry',
    ]);
  });
});

describe('a variant with usesNoLiquid', () => {
  const variant = { usesNoLiquid: true, stages: buildStages(['blot']) };
  const material = 'upholstery_removable_cover';

  test('omits the item checks', () => {
    expect(evaluateVariant(variant, { material }).stepIds[0]).toBe('blot');
  });

  test('keeps the item checks before the rinse of a commercial remover', () => {
    const { stepIds } = evaluateVariant(variant, { material, treatedWith: 'commercial_remover' });

    expect(stepIds.slice(0, 2)).toEqual(['label_check', 'remover_rinse']);
  });
});

describe('spot tests', () => {
  test('water is tested before it wets silk', () => {
    const { stepIds } = evaluateVariant({ opening: [['rinse']] }, { material: 'silk' });

    expect(stepIds.slice(0, 2)).toEqual(['water_test', 'rinse']);
  });

  test('an urgent rinse does not wait for a test of water', () => {
    const { stepIds } = evaluateVariant({ opening: [['remover_rinse']] }, { material: 'silk' });

    expect(stepIds[0]).toBe('remover_rinse');
  });

  test('an agent that two steps use is tested once', () => {
    const content = buildContentWithSteps(
      { vinegar: { cleaningAgent: 'dish_soap', testIds: ['dish_soap_test'] } },
      TWO_STAGES
    );

    const { steps } = evaluateGuide(content, { material: 'wool' }).guide;

    expect(steps.filter(step => step.requiresSpotTest)).toHaveLength(1);
  });

  test('a water-based test also tests water', () => {
    expect(evaluateVariant({}, { material: 'silk' }).stepIds).not.toContain('water_test');
  });

  test('a solvent test does not test the water that rinses it', () => {
    const { stepIds } = evaluateVariant(
      { stages: buildStages(['alcohol']) },
      { item: 'upholstery' }
    );

    expect(stepIds.slice(0, 2)).toEqual(['water_test', 'alcohol_test']);
  });

  test('an unanswered color asks for the tests of a colored fabric', () => {
    const content = buildContentWithSteps({ dish_soap: { cleaningAgent: 'washing_powder' } }, {});

    expect(evaluateGuide(content, { color: null }).guide.steps[0].kind).toBe('spot_test');
  });

  test('detergent is tested before it is put on dark fabric', () => {
    const { stepIds } = evaluateVariant(
      { stages: buildStages(['laundry_detergent']) },
      { color: 'dark' }
    );

    expect(stepIds[0]).toBe('laundry_detergent_test');
  });
});

describe('drying', () => {
  test('down is tumble-dried', () => {
    expect(evaluateVariant({}, { item: 'down' }).stepIds.at(-1)).toBe('tumble_dry');
  });

  test.each<Partial<TriageAnswers>>([
    { heatExposed: true },
    { delicate: true },
    { previousAgents: ['alcohol'] },
  ])('down is air-dried for %j', answers => {
    expect(evaluateVariant({}, { item: 'down', ...answers }).stepIds.at(-1)).toBe('dry');
  });

  test('down is air-dried after a stain with flammableResidue', () => {
    const content = buildContent({ stains: [buildStain({ flammableResidue: true })] });

    expect(evaluateGuide(content, { item: 'down' }).stepIds.at(-1)).toBe('dry');
  });
});

describe('supplies', () => {
  test('a supply of several steps is listed once', () => {
    const { supplies } = evaluateVariant(TWO_STAGES).guide;

    expect(supplies.map(supply => supply.en)).toEqual(['Dish soap', 'Cloth', 'Vinegar']);
  });

  test('a supply is optional when only the steps after the first check use it', () => {
    const { supplies } = evaluateVariant(TWO_STAGES).guide;

    expect(supplies.filter(supply => supply.optional).map(supply => supply.id)).toEqual([
      'vinegar',
    ]);
  });

  test('each excluded agent is listed with its substitute', () => {
    const { guide } = evaluateVariant(
      { stages: buildStages(['laundry_detergent', 'dish_soap'], ['vinegar']) },
      { excludedAgents: ['laundry_detergent', 'vinegar', 'acetone'] }
    );

    expect(guide.substitutions).toEqual([
      { excludedAgent: 'laundry_detergent', substitute: 'dish_soap' },
      { excludedAgent: 'vinegar', substitute: null },
    ]);
  });
});

test.each([
  ['treatment', buildContentWithTreatment({ version: 2 })],
  ['shared steps', buildContent({ sharedSteps: buildSharedSteps({ version: 2 }) })],
])('version increases with the version of the %s', (_source, updatedContent) => {
  expect(evaluateGuide(updatedContent).guide.version).toBeGreaterThan(
    evaluateGuide(buildContent()).guide.version
  );
});
