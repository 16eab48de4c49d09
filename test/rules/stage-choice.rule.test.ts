import type { Stage, Treatment } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { isMainStep } from '@/stains/rules/guide-steps.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/answer-builders';
import {
  buildContentWithTreatment,
  buildStages,
  buildStain,
  buildVariant,
} from '../support/content-builders';
import { evaluateGuide } from '../support/guide-evaluation';

const PROTEIN_THEN_ACID: Stage[] = [
  { id: 'protein', stepIds: ['laundry_detergent'] },
  { id: 'color', requires: 'protein', stepIds: ['vinegar'] },
];

function listChosenIds(
  stages: Stage[],
  answers: Partial<TriageAnswers> = {},
  treatment: Partial<Treatment> = {}
): string[] {
  const content = buildContentWithTreatment({ variants: [buildVariant({ stages })], ...treatment });
  const { steps } = evaluateGuide(content, answers).guide;
  return steps.filter(step => step.section === 'stage' && isMainStep(step)).map(step => step.id);
}

describe('alternatives', () => {
  const stages = buildStages(['laundry_detergent', 'dish_soap']);

  test.each<[string, Partial<TriageAnswers>]>([
    ['cotton', {}],
    ['polycotton', { material: 'blend', fibres: ['cotton', 'polyester'] }],
  ])('%s takes the first', (_description, answers) => {
    expect(listChosenIds(stages, answers)).toEqual(['laundry_detergent']);
  });

  test.each<[string, Partial<TriageAnswers>]>([
    ['wool', { material: 'wool' }],
    ['cotton with a wool fibre', { fibres: ['cotton', 'wool'] }],
    ['a blend of unknown fibres', { material: 'blend' }],
    ['a blend of which only elastane is known', { material: 'blend', fibres: ['elastane'] }],
    ['delicate cotton', { delicate: true }],
    ['a carpet', { item: 'carpet' }],
    ['an excluded agent', { excludedAgents: ['laundry_detergent'] }],
  ])('%s takes the next', (_description, answers) => {
    expect(listChosenIds(stages, answers)).toEqual(['dish_soap']);
  });

  test.each<[string, Partial<TriageAnswers>, string]>([
    ['cotton with elastane', { fibres: ['cotton', 'elastane'] }, 'alcohol'],
    ['denim of unknown fibres', { material: 'denim' }, 'alcohol'],
    ['all-cotton denim', { material: 'denim', fibres: ['cotton'] }, 'acetone'],
  ])('of acetone and alcohol, %s takes the safe one', (_description, answers, expectedId) => {
    expect(listChosenIds(buildStages(['acetone', 'alcohol']), answers)).toEqual([expectedId]);
  });

  test('a step is chosen once', () => {
    expect(listChosenIds(buildStages(['dish_soap'], ['dish_soap', 'vinegar']))).toEqual([
      'dish_soap',
      'vinegar',
    ]);
  });

  test('a ban on oxygen bleach also bans a product that may contain it', () => {
    const chosenIds = listChosenIds(
      buildStages(['prewash_remover', 'dish_soap']),
      {},
      { forbiddenAgents: ['oxygen_bleach'] }
    );

    expect(chosenIds).toEqual(['dish_soap']);
  });

  test('an agent that the entry forbids is replaced', () => {
    const content = {
      ...buildContentWithTreatment({ variants: [buildVariant({ stages })] }),
      stains: [buildStain({ forbiddenAgents: ['laundry_detergent'] })],
    };

    expect(evaluateGuide(content).stepIds[0]).toBe('dish_soap');
  });

  test('plain water replaces the stages when every agent is excluded', () => {
    expect(listChosenIds(stages, { excludedAgents: ['laundry_detergent', 'dish_soap'] })).toEqual([
      'water_soak',
    ]);
  });

  test('an item that allows no stage gives no_safe_guide', () => {
    const content = buildContentWithTreatment({
      variants: [buildVariant({ stages: buildStages(['acetone']) })],
    });

    const result = evaluateTriage(content, buildTriageAnswers({ item: 'mattress' }));

    expect(result).toMatchObject({ kind: 'stop', reason: 'no_safe_guide' });
  });
});

describe('prerequisites', () => {
  test('a stage is omitted without the stage that it requires', () => {
    expect(listChosenIds(PROTEIN_THEN_ACID, { excludedAgents: ['laundry_detergent'] })).toEqual([
      'water_soak',
    ]);
  });

  test('an earlier attempt satisfies a prerequisite', () => {
    expect(listChosenIds(PROTEIN_THEN_ACID, { previousAgents: ['laundry_detergent'] })).toEqual([
      'vinegar',
    ]);
  });
});

describe('a later attempt', () => {
  const stages = buildStages(['dish_soap', 'laundry_detergent'], ['vinegar']);

  test('leads with an agent that was not tried', () => {
    expect(listChosenIds(stages, { previousAgents: ['dish_soap', 'vinegar'] })).toEqual([
      'laundry_detergent',
      'vinegar',
    ]);
  });

  test('repeats the guide when every agent was tried', () => {
    const chosenIds = listChosenIds(stages, {
      previousAgents: ['dish_soap', 'laundry_detergent', 'vinegar'],
    });

    expect(chosenIds).toEqual(['dish_soap', 'vinegar']);
  });
});

describe('reactive agents', () => {
  test('may follow each other on an item that is rinsed', () => {
    expect(listChosenIds(buildStages(['vinegar'], ['peroxide']))).toEqual(['vinegar', 'peroxide']);
  });

  test('do not follow an earlier stage on a carpet', () => {
    expect(listChosenIds(buildStages(['vinegar'], ['peroxide']), { item: 'carpet' })).toEqual([
      'vinegar',
    ]);
  });

  test.each<Partial<TriageAnswers>>([
    { treatedWith: 'commercial_remover' },
    { treatedWith: 'commercial_remover', treatedProducts: ['peroxide'] },
    { previousAgents: ['peroxide'] },
  ])('do not follow %j on a carpet', answers => {
    expect(
      listChosenIds(buildStages(['vinegar', 'dish_soap']), { item: 'carpet', ...answers })
    ).toEqual(['dish_soap']);
  });

  test.each(['soft_toy', 'cap'] as const)('do not follow a blotted product on a %s', item => {
    expect(
      listChosenIds(buildStages(['vinegar', 'dish_soap']), {
        item,
        treatedWith: 'commercial_remover',
      })
    ).toEqual(['dish_soap']);
  });
});
