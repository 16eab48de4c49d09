import { loadContent } from '@/stains/content/load-content';
import { validateContent } from '@/stains/content/validate-content';
import {
  buildContent,
  buildLocalText,
  buildSharedSteps,
  buildStages,
  buildStain,
  buildStepRecord,
  buildStopStain,
  buildTreatment,
  buildVariant,
} from '../support/content-builders';

const content = buildContent();

function listErrors(overrides: object): string[] {
  const result = validateContent({ ...content, ...overrides });
  return result.status === 'invalid' ? result.errors : [];
}

function listErrorPaths(overrides: object): string[] {
  return listErrors(overrides).map(error => error.split(':')[0]);
}

test('the bundled content is valid', () => {
  const result = loadContent();

  expect(result.status === 'invalid' ? result.errors : []).toEqual([]);
});

test('returns valid content unchanged', () => {
  expect(validateContent(buildContent())).toEqual({ status: 'valid', content });
});

test('an error names the record, the field and the value', () => {
  const stain = buildStain({ id: 'tea', avoidIds: ['salt', 'sugar'] });

  expect(listErrors({ stains: [...content.stains, stain] })).toEqual([
    'stains[tea].avoidIds[1]: expected an id in avoidances, received "sugar"',
  ]);
});

test('reports every faulty record', () => {
  expect(listErrorPaths({ avoidances: { salt: null, rubbing: 'Rubbing' } })).toEqual([
    'avoidances[salt]',
    'avoidances[rubbing]',
  ]);
});

test.each([[undefined], [null], ['text'], [[]], [{}]])('rejects %j as content', raw => {
  expect(validateContent(raw).status).toBe('invalid');
});

test.each(Object.keys(content))('rejects content without %s', name => {
  expect(listErrorPaths({ [name]: undefined })).toContain(name);
});

describe('entries', () => {
  test.each<[string, object]>([
    ['cause', { cause: 'beverage' }],
    ['titles.ru', { titles: { en: 'Tea' } }],
    ['advice.en', { advice: { en: '', ru: 'Текст' } }],
    ['aliases.en', { aliases: { en: 'chai', ru: [] } }],
    ['aliases.ru[0]', { aliases: { en: [], ru: [''] } }],
    ['blot.color', { blot: { color: 'brown', shape: 'spill' } }],
    ['blot.shape', { blot: { color: '#6F4E37', shape: 'square' } }],
    ['immediateActionId', { immediateActionId: 'missing' }],
    ['treatmentId', { treatmentId: 'constructor' }],
    ['stopCause', { stopCause: 'false' }],
    ['expectedOutcome', { expectedOutcome: null }],
    ['stopReason', { stopReason: 'mold' }],
    ['advice.furnishing.ru', { advice: { en: 'Text', ru: 'Текст', furnishing: { en: 'Text' } } }],
    ['flammableResidue', { flammableResidue: 'yes' }],
    ['forbiddenAgents[0]', { forbiddenAgents: ['chlorine'] }],
  ])('rejects a treatable entry with an invalid %s', (field, overrides) => {
    const stains = [...content.stains, { ...buildStain({ id: 'tea' }), ...overrides }];

    expect(listErrorPaths({ stains })).toEqual([`stains[tea].${field}`]);
  });

  test.each<[string, object]>([
    ['stopReason', { stopReason: 'danger' }],
    ['stopKind', { stopKind: undefined }],
    ['expectedOutcome', { expectedOutcome: undefined }],
    ['treatmentId', { treatmentId: 'tannin' }],
  ])('rejects a stop entry with an invalid %s', (field, overrides) => {
    const stains = [...content.stains, { ...buildStopStain({ id: 'petrol' }), ...overrides }];

    expect(listErrorPaths({ stains })).toEqual([`stains[petrol].${field}`]);
  });

  test('names an entry that is not an object by its index', () => {
    expect(listErrorPaths({ stains: [null, ...content.stains] })).toEqual(['stains[0]']);
  });

  test('rejects an id that is not snake_case', () => {
    const stains = [...content.stains, buildStain({ id: 'green.tea' })];

    expect(listErrorPaths({ stains })).toEqual(['stains[green.tea].id']);
  });

  test('rejects a duplicate id', () => {
    expect(listErrorPaths({ stains: [...content.stains, buildStain()] })).toEqual([
      'stains[coffee].id',
    ]);
  });

  test('rejects a cause without a general entry', () => {
    const stains = content.stains.filter(stain => stain.id !== 'general_ink');

    expect(listErrorPaths({ stains })).toEqual(['stains[general_ink]']);
  });
});

describe('treatments', () => {
  test.each<[string, object]>([
    ['version', { version: 0 }],
    ['forbiddenAgents', { forbiddenAgents: undefined }],
    ['awayAdviceId', { awayAdviceId: 'missing' }],
    ['noProductListId', { noProductListId: 'missing' }],
    ['avoidIds[0]', { avoidIds: ['missing'] }],
    ['noGuideAdvice', { noGuideAdvice: 'Ask a cleaner' }],
    ['variants', { variants: [] }],
  ])('rejects a treatment with an invalid %s', (field, overrides) => {
    const treatments = { tannin: { ...buildTreatment(), ...overrides } };

    expect(listErrorPaths({ treatments })).toEqual([`treatments[tannin].${field}`]);
  });

  test.each<[string, object]>([
    ['materials', { materials: [] }],
    ['materials[0]', { materials: ['velvet'] }],
    ['conditions', { conditions: { fresh: false, heat: true } }],
    ['conditions.old', { conditions: { old: true } }],
    ['conditions.treated[0]', { conditions: { treated: ['vinegar'] } }],
    ['usesNoLiquid', { usesNoLiquid: 'yes' }],
    ['opening[0]', { opening: [[]] }],
    ['stages[0].stepIds', { stages: buildStages([]) }],
    ['stages[0].stepIds[1]', { stages: buildStages(['rinse', 'missing']) }],
    ['closingListIds', { closingListIds: [] }],
    ['closingListIds[0]', { closingListIds: ['missing'] }],
  ])('rejects a variant with an invalid %s', (field, overrides) => {
    const variants = [{ ...buildVariant(), ...overrides }];

    expect(listErrorPaths({ treatments: { tannin: buildTreatment({ variants }) } })).toEqual([
      `treatments[tannin].variants[0].${field}`,
    ]);
  });

  test.each(['standard', 'rinse_only'])('rejects a second variant %s', id => {
    const variants = [buildVariant(), buildVariant({ id })];

    expect(listErrorPaths({ treatments: { tannin: buildTreatment({ variants }) } })).toEqual([
      `treatments[tannin].variants[${id}].id`,
    ]);
  });

  test.each<[string, string, object]>([
    ['a duplicate id', '[last].id', { id: 'last' }],
    ['a later stage as its prerequisite', '[first].requires', { requires: 'last' }],
    ['an unknown prerequisite', '[first].requires', { requires: 'missing' }],
  ])('rejects a stage with %s', (_description, path, overrides) => {
    const stages = [
      { id: 'first', stepIds: ['dish_soap'], ...overrides },
      { id: 'last', stepIds: ['vinegar'] },
    ];
    const treatments = { tannin: buildTreatment({ variants: [buildVariant({ stages })] }) };

    expect(listErrorPaths({ treatments })).toEqual([
      `treatments[tannin].variants[standard].stages${path}`,
    ]);
  });
});

test.each<[string, object]>([
  ['sharedSteps.removerRinse', { sharedSteps: buildSharedSteps({ removerRinse: [] }) }],
  [
    'sharedSteps.itemChecks[0][0]',
    { sharedSteps: buildSharedSteps({ itemChecks: [['missing']] }) },
  ],
  ['stepLists[dry][0]', { stepLists: { ...content.stepLists, dry: ['missing'] } }],
  ['awayAdvice[cold_water].text', { awayAdvice: { cold_water: { technique: 'blot' } } }],
  [
    'supplies[cloth].agent',
    { supplies: { ...content.supplies, cloth: { ...content.supplies.cloth, agent: 'cloth' } } },
  ],
])('rejects an invalid %s', (path, overrides) => {
  expect(listErrorPaths(overrides)).toEqual([path]);
});

describe('steps', () => {
  test.each<[string, object]>([
    ['kind', { kind: 'soak' }],
    ['cleaningAgent', { cleaningAgent: 'chlorine' }],
    ['cleaningAgent', { cleaningAgent: undefined }],
    ['technique', { technique: undefined }],
    [
      'amounts[0].us',
      { amounts: [{ label: buildLocalText('water'), metric: buildLocalText('4 L') }] },
    ],
    ['maxTimerSeconds', { maxTimerSeconds: 0 }],
    ['materials[0]', { materials: ['velvet'] }],
    ['items', { items: [] }],
    ['colors[0]', { colors: ['red'] }],
    ['requiresStainGone', { requiresStainGone: 1 }],
    ['urgent', { urgent: 'yes' }],
    ['testIds[0]', { testIds: ['missing'] }],
    ['followUpListIds[0]', { followUpListIds: ['missing'] }],
    ['branch.labels', { branch: { closingListIds: ['dry'] } }],
    ['usesHeat', { usesHeat: 0 }],
    ['timerSeconds', { timerSeconds: -60 }],
    ['timerSeconds', { timerSeconds: 1.5 }],
    ['supplyIds[0]', { supplyIds: ['missing'] }],
    ['warningIds[0]', { warningIds: ['missing'] }],
    ['stopConditionIds[0]', { stopConditionIds: ['missing'] }],
  ])('rejects a step with an invalid %s: %p', (field, overrides) => {
    const steps = { ...content.steps, rinse: { ...buildStepRecord('rinse'), ...overrides } };

    expect(listErrorPaths({ steps })).toEqual([`steps[rinse].${field}`]);
  });

  test('rejects a stop condition with an unknown reason', () => {
    const stopConditions = { dye_runs: { ...content.stopConditions.dye_runs, reason: 'dye' } };

    expect(listErrorPaths({ stopConditions })).toEqual(['stopConditions[dye_runs].reason']);
  });
});
