import type { TreatedCode } from '@/stains/interfaces/codes.interface';
import type { TriageDraft, TriageQuestion } from '@/stains/interfaces/triage.interface';
import {
  buildDraft,
  EMPTY_DRAFT,
  getDraftAnswers,
  getHighestRiskCode,
  resolveDraft,
} from '@/stains/rules/triage-draft.rule';
import { buildContent, buildTriageAnswers } from '../support/content-builders';

const COFFEE_ON_COTTON = { stainId: 'coffee', material: 'cotton' } as const;

function resolveFields(fields: Partial<TriageDraft>) {
  return resolveDraft(buildContent(), { ...EMPTY_DRAFT, ...fields });
}

describe('getHighestRiskCode', () => {
  test.each<[TreatedCode[], TreatedCode | null]>([
    [[], null],
    [['soap', 'water'], 'soap'],
    [['soap', 'commercial_remover'], 'commercial_remover'],
    [['unknown', 'commercial_remover'], 'unknown'],
    [['water', 'bleach', 'unknown'], 'bleach'],
  ])('of %j is %s', (codes, expected) => {
    expect(getHighestRiskCode(codes)).toBe(expected);
  });
});

describe('resolveDraft', () => {
  test('completes a draft with a stain and a material as fresh and untreated', () => {
    expect(resolveFields(COFFEE_ON_COTTON)).toEqual({
      status: 'complete',
      answers: buildTriageAnswers({ fresh: true, treatedWith: null }),
    });
  });

  test.each<[TriageQuestion, Partial<TriageDraft>]>([
    ['cause', { treated: true }],
    ['material', { stainId: 'coffee', treated: true }],
    ['treated', { ...COFFEE_ON_COTTON, treated: true }],
  ])('reports %s as the first missing question of %j', (missingQuestion, fields) => {
    expect(resolveFields(fields)).toEqual({ status: 'incomplete', missingQuestion });
  });

  test('stores the treated code with the highest risk', () => {
    expect(
      resolveFields({ ...COFFEE_ON_COTTON, treated: true, treatedCodes: ['bleach', 'soap'] })
    ).toMatchObject({ answers: { treatedWith: 'bleach' } });
  });

  test('ignores treatedCodes while the switch is off', () => {
    expect(
      resolveFields({ ...COFFEE_ON_COTTON, treated: false, treatedCodes: ['soap'] })
    ).toMatchObject({ answers: { treatedWith: null } });
  });

  test.each<Partial<TriageDraft>>([
    { humanExposure: true },
    { stainId: 'mildew' },
    { dryCleanOnly: true },
    { material: 'silk', delicate: true },
  ])('needs no further answer when %j makes a stop certain', fields => {
    expect(resolveFields(fields).status).toBe('complete');
  });

  test('needs further answers when only delicate is set', () => {
    expect(resolveFields({ delicate: true }).status).toBe('incomplete');
  });

  test('fills the missing answers of a certain stop with other and unknown', () => {
    expect(resolveFields({ dryCleanOnly: true, treated: true })).toMatchObject({
      answers: { stainId: 'general_other', material: 'unknown', treatedWith: 'unknown' },
    });
  });
});

describe('buildDraft', () => {
  test.each([
    buildTriageAnswers(),
    buildTriageAnswers({ fresh: false, treatedWith: 'bleach', heatExposed: true }),
    buildTriageAnswers({ material: 'silk', delicate: true, dryCleanOnly: true }),
  ])('is the inverse of getDraftAnswers for %j', answers => {
    expect(getDraftAnswers(buildDraft(answers))).toEqual(answers);
  });
});
