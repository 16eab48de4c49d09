import type { Variant } from '@/stains/interfaces/content.interface';
import type { GuideConditions } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { selectVariant } from '@/stains/rules/variant-selection.rule';
import { buildTriageAnswers } from '../support/answer-builders';
import { buildContentWithTreatment, buildStain, buildVariant } from '../support/content-builders';

const STANDARD = buildVariant({ id: 'standard' });
const OLD = buildVariant({ id: 'old', conditions: { fresh: false } });
const HEAT_SET = buildVariant({ id: 'heat_set', conditions: { heat: true } });

function selectVariantId(variants: Variant[], answers: Partial<TriageAnswers>): string | null {
  const content = buildContentWithTreatment({ variants });
  return selectVariant(content, buildStain(), buildTriageAnswers(answers))?.id ?? null;
}

test('drops a variant for another material', () => {
  const wool = buildVariant({ id: 'wool', materials: ['wool'] });

  expect(selectVariantId([wool, STANDARD], { material: 'cotton' })).toBe('standard');
});

test.each<[GuideConditions, Partial<TriageAnswers>]>([
  [{ fresh: true }, { fresh: false }],
  [{ fresh: false }, { fresh: true }],
  [{ heat: true }, { heatExposed: false }],
  [{ heat: false }, { heatExposed: true }],
  [{ treated: ['soap'] }, { treatedWith: 'water' }],
  [{ treated: ['soap'] }, { treatedWith: null }],
])('drops a variant with conditions %j for answers %j', (conditions, answers) => {
  expect(selectVariantId([buildVariant({ conditions })], answers)).toBeNull();
});

test('prefers a matching condition to an earlier unconditional variant', () => {
  expect(selectVariantId([STANDARD, OLD], { fresh: false })).toBe('old');
});

test('breaks a tie by file order', () => {
  expect(selectVariantId([HEAT_SET, OLD], { fresh: false, heatExposed: true })).toBe('heat_set');
});

test.each(['bleach', 'unknown'] as const)(
  'prefers the rinse-only variant to heat and old variants after %s',
  treatedWith => {
    const answers = { treatedWith, fresh: false, heatExposed: true };

    expect(selectVariantId([HEAT_SET, OLD], answers)).toBe('rinse_only');
  }
);
