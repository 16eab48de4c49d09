import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@/interfaces/locale.interface';
import { checkId } from '@/stains/content/record-checks';
import type { Variant } from '@/stains/interfaces/content.interface';
import { listSharedReferences, listTreatmentReferences } from '../../scripts/content/references';
import { content, stepRecords, treatableStains, treatments } from './support/bundled-content';
import { listViolations, summarizeViolations } from './support/violations';

const CONTENT_DIRECTORY = path.join(__dirname, '../../src/stains/content');
const CONDITION_ORDER = ['treated', 'heat', 'fresh', undefined];

const references = [
  listSharedReferences(content),
  ...treatments.map(treatment => listTreatmentReferences(content, treatment)),
];

const TABLES = [
  { name: 'treatments', usedIds: treatableStains.map(stain => stain.treatmentId) },
  { name: 'steps', usedIds: references.flatMap(({ stepIds }) => stepIds) },
  { name: 'stepLists', usedIds: references.flatMap(({ listIds }) => listIds) },
  { name: 'awayAdvice', usedIds: treatments.map(treatment => treatment.awayAdviceId) },
  { name: 'immediateActions', usedIds: content.stains.map(stain => stain.immediateActionId) },
  {
    name: 'avoidances',
    usedIds: [...content.stains, ...treatments].flatMap(record => record.avoidIds),
  },
  { name: 'supplies', usedIds: stepRecords.flatMap(step => step.supplyIds) },
  { name: 'warnings', usedIds: stepRecords.flatMap(step => step.warningIds) },
  { name: 'stopConditions', usedIds: stepRecords.flatMap(step => step.stopConditionIds) },
] as const;

/** Returns the ids of each group of records that share a key. */
function listCollisions(records: { id: string; key: string }[]): string[] {
  const idsByKey = new Map<string, string[]>();
  for (const { id, key } of records) {
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
  const collisions = [...idsByKey.values()].filter(ids => ids.length > 1);
  return summarizeViolations(collisions.map(ids => ids.join(' = ')));
}

describe.each(TABLES)('$name', ({ name, usedIds }) => {
  const records = Object.entries(content[name]).map(([id, record]) => ({
    id,
    // A treatment contains its own id, which would make every key unique.
    key: JSON.stringify({ ...record, id: undefined }),
  }));

  test('has no unused record', () => {
    expect(listViolations(records, ({ id }) => !usedIds.includes(id))).toEqual([]);
  });

  test('has no two equal records', () => {
    expect(listCollisions(records)).toEqual([]);
  });
});

describe('entries', () => {
  test('there are at least 250', () => {
    expect(content.stains.length).toBeGreaterThanOrEqual(250);
  });

  test.each(LANGUAGES)('no %s title or alias occurs twice', language => {
    const names = content.stains.flatMap(stain =>
      [stain.titles[language], ...stain.aliases[language]].map(name => ({
        id: `${stain.id} "${name}"`,
        key: name.trim().toLowerCase().replaceAll('ё', 'е'),
      }))
    );

    expect(listCollisions(names)).toEqual([]);
  });

  test.each(LANGUAGES)('each has %s advice of its own', language => {
    const advice = content.stains.map(stain => ({ id: stain.id, key: stain.advice[language] }));

    expect(listCollisions(advice)).toEqual([]);
  });

  test.each(['unknown_chemical', 'mold', 'fire_damage'])('cause=%s always stops', cause => {
    expect(listViolations(treatableStains, stain => stain.cause === cause)).toEqual([]);
  });
});

describe('variants', () => {
  test('have no agent in their opening', () => {
    const violations = listViolations(treatments, ({ variants }) =>
      variants
        .flatMap(variant => variant.opening.flat())
        .some(id => content.steps[id].cleaningAgent !== null)
    );

    expect(violations).toEqual([]);
  });

  test('are in tie-break order: treated, heat, fresh, unconditional', () => {
    const getRank = (variant: Variant) =>
      CONDITION_ORDER.indexOf(Object.keys(variant.conditions)[0]);

    const violations = listViolations(treatments, ({ variants }) =>
      variants.slice(1).some((variant, index) => getRank(variant) < getRank(variants[index]))
    );

    expect(violations).toEqual([]);
  });
});

describe('files', () => {
  const files = readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.json'))
    .map(filePath => {
      const json: object = JSON.parse(readFileSync(path.join(CONTENT_DIRECTORY, filePath), 'utf8'));
      return { id: filePath, json };
    });

  test.each(['steps/', 'avoidances', 'supplies', 'warnings', 'stop-conditions'])(
    'no id occurs in two files of %s',
    tableName => {
      const records = files
        .filter(file => file.id.includes(tableName))
        .flatMap(file => Object.keys(file.json).map(key => ({ id: `${file.id} ${key}`, key })));

      expect(listCollisions(records)).toEqual([]);
    }
  );

  test('every JSON file is loaded whole', () => {
    const loadedText = JSON.stringify(content);

    const violations = listViolations(files, ({ json }) => {
      const textWithoutBrackets = JSON.stringify(json).slice(1, -1);
      return !loadedText.includes(textWithoutBrackets);
    });

    expect(violations).toEqual([]);
  });
});

function listStrings(value: unknown): string[] {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

test('no string starts or ends with whitespace', () => {
  const untrimmedStrings = listStrings(content).filter(text => text !== text.trim());

  expect(untrimmedStrings).toEqual([]);
});

test('every stage id is snake_case', () => {
  const stageIds = Object.values(content.treatments)
    .flatMap(treatment => treatment.variants)
    .flatMap(variant => variant.stages.map(stage => stage.id));

  expect(stageIds.filter(id => checkId(id) !== null)).toEqual([]);
});
