import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { buildTriageAnswers } from '../support/answer-builders';
import {
  buildContent,
  buildContentWithTreatment,
  buildLocalText,
  buildSharedSteps,
  buildStain,
  buildVariant,
} from '../support/content-builders';
import { evaluateGuide } from '../support/guide-evaluation';

function buildContentWithRinseOnlySteps(...stepIds: string[]): Content {
  const rinseOnly = buildVariant({
    id: 'invalid',
    conditions: { treated: ['bleach'] },
    opening: stepIds.map(id => [id]),
    stages: [],
  });
  return buildContent({ sharedSteps: buildSharedSteps({ rinseOnly }) });
}

describe('stops', () => {
  const content = buildContentWithTreatment({
    variants: [buildVariant({ materials: ['cotton', 'wool', 'unknown'] })],
  });

  test.each<[string, Partial<TriageAnswers>, StopReason]>([
    ['a stop entry gives its own reason', { stainId: 'mildew' }, 'mold'],
    ['dryCleanOnly stops', { dryCleanOnly: true }, 'dry_clean_only'],
    ['delicate wool stops', { material: 'wool', delicate: true }, 'delicate'],
    [
      'delicate cashmere with viscose stops',
      { material: 'blend', fibres: ['cashmere', 'viscose'], delicate: true },
      'delicate',
    ],
    ['suede stops', { fibres: ['suede'] }, 'dry_clean_only'],
    ['a material without a variant stops', { material: 'silk' }, 'no_safe_guide'],
    ['a stop entry outranks dryCleanOnly', { stainId: 'mildew', dryCleanOnly: true }, 'mold'],
    [
      'dryCleanOnly outranks delicate',
      { material: 'silk', delicate: true, dryCleanOnly: true },
      'dry_clean_only',
    ],
    ['delicate outranks no_safe_guide', { material: 'silk', delicate: true }, 'delicate'],
    [
      'a stop outranks the rinse-only guide',
      { dryCleanOnly: true, treatedWith: 'bleach' },
      'dry_clean_only',
    ],
  ])('%s', (_behavior, answers, reason) => {
    const result = evaluateTriage(content, buildTriageAnswers(answers));

    expect(result).toMatchObject({ kind: 'stop', reason });
  });

  test('a stop carries the immediate action of the entry', () => {
    const result = evaluateTriage(content, buildTriageAnswers({ dryCleanOnly: true }));

    expect(result).toMatchObject({ immediateAction: buildLocalText('Blot') });
  });

  test.each<Partial<TriageAnswers>>([
    { material: 'cotton', delicate: true },
    { material: 'wool', delicate: false },
  ])('%j does not stop', answers => {
    expect(evaluateTriage(content, buildTriageAnswers(answers)).kind).toBe('guide');
  });
});

describe('after bleach', () => {
  test('removes a step with a cleaning agent from the selected variant', () => {
    const content = buildContentWithRinseOnlySteps('rinse', 'vinegar');

    expect(evaluateGuide(content, { treatedWith: 'bleach' }).stepIds).toEqual(['rinse', 'dry']);
  });

  test('lists no supply of a removed step', () => {
    const content = buildContentWithRinseOnlySteps('rinse', 'vinegar');

    expect(evaluateGuide(content, { treatedWith: 'bleach' }).guide.supplies).toEqual([]);
  });
});

describe('after a commercial remover', () => {
  test('puts a rinse before the normal guide', () => {
    const { stepIds } = evaluateGuide(buildContent(), { treatedWith: 'commercial_remover' });

    expect(stepIds).toEqual(['remover_rinse', 'dish_soap', 'rinse', 'check', 'dry']);
  });

  test('puts the rinse after the label check of a cover and before any spot test', () => {
    const { stepIds } = evaluateGuide(buildContent(), {
      treatedWith: 'commercial_remover',
      material: 'upholstery_removable_cover',
    });

    expect(stepIds.slice(0, 3)).toEqual(['label_check', 'remover_rinse', 'dish_soap_test']);
  });

  test('leaves the content unchanged', () => {
    const content = buildContent();

    evaluateGuide(content, { treatedWith: 'commercial_remover' });

    expect(content).toEqual(buildContent());
  });
});

describe('warnings', () => {
  test.each([null, 'water', 'soap'] as const)('none for treatedWith=%s', treatedWith => {
    expect(evaluateGuide(buildContent(), { treatedWith }).warnings).toEqual([]);
  });

  test.each(['commercial_remover', 'unknown', 'bleach'] as const)(
    'rinse_first for treatedWith=%s',
    treatedWith => {
      expect(evaluateGuide(buildContent(), { treatedWith }).warnings).toEqual(['rinse_first']);
    }
  );

  test('no_heat_drying when heatExposed is true', () => {
    const { warnings } = evaluateGuide(buildContent(), { heatExposed: true });

    expect(warnings).toEqual(['no_heat_drying']);
  });

  test('dryer_ignition for an entry with flammableResidue', () => {
    const content = buildContent({ stains: [buildStain({ flammableResidue: true })] });

    expect(evaluateGuide(content).warnings).toEqual(['dryer_ignition']);
  });

  test('no dryer_ignition for a carpet', () => {
    const content = buildContent({ stains: [buildStain({ flammableResidue: true })] });

    expect(evaluateGuide(content, { item: 'carpet' }).warnings).toEqual([]);
  });

  test('dryer_ignition after an earlier attempt used a solvent', () => {
    expect(evaluateGuide(buildContent(), { previousAgents: ['acetone'] }).warnings).toEqual([
      'dryer_ignition',
    ]);
  });
});
