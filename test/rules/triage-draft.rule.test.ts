import type { CareLabel } from '@/stains/interfaces/care-label.interface';
import type { TreatedCode, TreatedProduct } from '@/stains/interfaces/codes.interface';
import type {
  FabricAnswers,
  TriageDraft,
  TriageQuestion,
} from '@/stains/interfaces/triage.interface';
import {
  EMPTY_DRAFT,
  findMissingQuestion,
  getDraftAnswers,
  getDraftFabric,
} from '@/stains/rules/triage-draft.rule';
import { buildCareLabel, buildTriageAnswers } from '../support/answer-builders';
import { buildTriageDraft } from '../support/case-builders';
import { buildContent } from '../support/content-builders';

function findQuestion(fields: Partial<TriageDraft>) {
  return findMissingQuestion(buildContent(), { ...EMPTY_DRAFT, ...fields });
}

describe('getDraftAnswers', () => {
  test('evaluates a stain and a material as fresh, untreated clothes', () => {
    expect(getDraftAnswers(buildTriageDraft())).toMatchObject(buildTriageAnswers());
  });

  test('evaluates missing answers as other and unknown', () => {
    expect(getDraftAnswers({ ...EMPTY_DRAFT, treated: true })).toMatchObject({
      stainId: 'general_other',
      material: 'unknown',
      treatedWith: 'unknown',
    });
  });

  test.each<[TreatedProduct[], TreatedCode]>([
    [['soap', 'water'], 'soap'],
    [['soap', 'salt'], 'commercial_remover'],
    [['vinegar'], 'commercial_remover'],
    [['unknown', 'commercial_remover'], 'unknown'],
    [['water', 'bleach', 'unknown'], 'bleach'],
  ])('evaluates the chips %j as treatedWith=%s', (treatedProducts, expectedCode) => {
    expect(getDraftAnswers(buildTriageDraft({ treated: true, treatedProducts })).treatedWith).toBe(
      expectedCode
    );
  });

  test('ignores the chips while the switch is off', () => {
    expect(getDraftAnswers(buildTriageDraft({ treatedProducts: ['soap'] }))).toMatchObject({
      treatedWith: null,
      treatedProducts: [],
    });
  });
});

describe('getDraftFabric', () => {
  test('gives polycotton the same answers from its tile and from its label', () => {
    const careLabel = buildCareLabel({ fibres: ['cotton', 'polyester'] });

    expect(getDraftFabric({ ...EMPTY_DRAFT, careLabel })).toEqual(
      getDraftFabric({ ...EMPTY_DRAFT, material: 'polycotton' })
    );
  });

  test.each<[string, Partial<TriageDraft>, Partial<CareLabel>, Partial<FabricAnswers>]>([
    ['replaces a cotton tile', { material: 'cotton' }, { fibres: ['wool'] }, { material: 'wool' }],
    ['keeps a silk tile', { material: 'silk' }, { fibres: ['polyester'] }, { material: 'silk' }],
    [
      'keeps the fibre of a jute tile',
      { material: 'jute' },
      { fibres: ['cotton'] },
      { fibres: ['jute', 'cotton'] },
    ],
    [
      'makes no cover of a down item',
      { item: 'down', material: 'nylon' },
      { coverCode: 'W' },
      { material: 'nylon' },
    ],
    ['keeps a denim tile', { material: 'denim' }, { fibres: ['cotton'] }, { material: 'denim' }],
    [
      'adds elastane to a tile',
      { material: 'cotton' },
      { fibres: ['elastane'] },
      { material: 'cotton', fibres: ['elastane'] },
    ],
    [
      'keeps the fibre of a wool cover',
      { material: 'wool' },
      { coverCode: 'W' },
      { material: 'upholstery_removable_cover', fibres: ['wool'] },
    ],
    [
      'keeps the delicate switch',
      { delicate: true },
      { washInstruction: 'machine_wash' },
      { delicate: true },
    ],
    [
      'makes hand-wash cotton delicate',
      { material: 'cotton' },
      { washInstruction: 'hand_wash' },
      { delicate: true },
    ],
    [
      'does not make hand-wash wool delicate',
      { material: 'wool' },
      { washInstruction: 'hand_wash' },
      { delicate: false },
    ],
    [
      'forbids water with code X',
      { item: 'upholstery' },
      { coverCode: 'X' },
      { dryCleanOnly: true },
    ],
    [
      'forbids water for clothes with "do not wash"',
      {},
      { washInstruction: 'do_not_wash' },
      { dryCleanOnly: true },
    ],
    [
      'allows sponging a mattress with "do not wash"',
      { item: 'mattress' },
      { washInstruction: 'do_not_wash' },
      { dryCleanOnly: false },
    ],
  ])('a label %s', (_behavior, fields, label, expectedFabric) => {
    expect(
      getDraftFabric({ ...EMPTY_DRAFT, ...fields, careLabel: buildCareLabel(label) })
    ).toMatchObject(expectedFabric);
  });
});

describe('findMissingQuestion', () => {
  test.each<[TriageQuestion, Partial<TriageDraft>]>([
    ['cause', { treated: true }],
    ['cause', { delicate: true }],
    ['material', { stainId: 'coffee', treated: true }],
    ['treated', { stainId: 'coffee', material: 'cotton', treated: true }],
  ])('returns %s for %j', (expectedQuestion, fields) => {
    expect(findQuestion(fields)).toBe(expectedQuestion);
  });

  test('needs no fabric for an item that is not laundered', () => {
    expect(findQuestion({ stainId: 'coffee', item: 'carpet' })).toBeNull();
  });

  test.each<Partial<TriageDraft>>([
    { stainId: 'mildew' },
    { dryCleanOnly: true },
    { material: 'silk', delicate: true },
  ])('needs no further answer when %j makes a stop certain', fields => {
    expect(findQuestion(fields)).toBeNull();
  });
});

test.each(['cap', 'soft_toy'] as const)('"do not wash" still allows sponging a %s', item => {
  const careLabel = buildCareLabel({ washInstruction: 'do_not_wash' });

  expect(getDraftFabric({ ...EMPTY_DRAFT, item, careLabel }).dryCleanOnly).toBe(false);
});
