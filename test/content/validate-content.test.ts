import { loadContent } from '@/stains/content/load-content';
import { validateContent } from '@/stains/content/validate-content';
import {
  buildContent,
  buildSharedVariants,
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
    ['advice.en', { advice: { en: ' ', ru: 'Текст' } }],
    ['aliases.en', { aliases: { en: 'chai', ru: [] } }],
    ['aliases.ru[0]', { aliases: { en: [], ru: [''] } }],
    ['blot.color', { blot: { color: 'brown', shape: 'spill' } }],
    ['blot.shape', { blot: { color: '#6F4E37', shape: 'square' } }],
    ['immediateActionId', { immediateActionId: 'missing' }],
    ['treatmentId', { treatmentId: 'constructor' }],
    ['stopCause', { stopCause: 'false' }],
    ['expectedOutcome', { expectedOutcome: null }],
    ['stopReason', { stopReason: 'mold' }],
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
    ['flammableResidue', { flammableResidue: undefined }],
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
    ['stepIds', { stepIds: [] }],
    ['stepIds[1]', { stepIds: ['rinse', 'missing'] }],
    ['alternativeId', { alternativeId: 'rinse_only' }],
  ])('rejects a variant with an invalid %s', (field, overrides) => {
    const variants = [{ ...buildVariant(), ...overrides }];

    expect(listErrorPaths({ treatments: { tannin: buildTreatment({ variants }) } })).toEqual([
      `treatments[tannin].variants[0].${field}`,
    ]);
  });

  test.each(['standard', 'rinse_only', 'water_only'])('rejects a second variant %s', id => {
    const variants = [buildVariant(), buildVariant({ id })];

    expect(listErrorPaths({ treatments: { tannin: buildTreatment({ variants }) } })).toEqual([
      `treatments[tannin].variants[${id}].id`,
    ]);
  });

  test('rejects shared variants without a remover rinse for a material', () => {
    const { removerRinseStepIds, ...otherFields } = buildSharedVariants();
    const sharedVariants = {
      ...otherFields,
      removerRinseStepIds: { ...removerRinseStepIds, silk: undefined },
    };

    expect(listErrorPaths({ sharedVariants })).toEqual(['sharedVariants.removerRinseStepIds.silk']);
  });
});

describe('steps', () => {
  test.each<[string, object]>([
    ['kind', { kind: 'soak' }],
    ['cleaningAgent', { cleaningAgent: 'chlorine' }],
    ['cleaningAgent', { cleaningAgent: undefined }],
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
