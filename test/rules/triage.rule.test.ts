import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import {
  buildContent,
  buildContentWithTreatment,
  buildLocalText,
  buildSharedVariants,
  buildTriageAnswers,
  buildVariant,
} from '../support/content-builders';

/** Throws if the answers lead to a stop. */
function evaluateGuide(content: Content, answers: Partial<TriageAnswers> = {}) {
  const result = evaluateTriage(content, buildTriageAnswers(answers));
  if (result.kind === 'stop') {
    throw new Error(`Expected a guide, received a stop: reason=${result.reason}`);
  }
  return { ...result, stepIds: result.guide.steps.map(step => step.id) };
}

function buildContentWithSteps(...stepIds: string[]): Content {
  return buildContentWithTreatment({ variants: [buildVariant({ stepIds })] });
}

function buildContentWithRinseOnlySteps(...stepIds: string[]): Content {
  const rinseOnly = [buildVariant({ id: 'faulty', conditions: { treated: ['bleach'] }, stepIds })];
  return buildContent({ sharedVariants: buildSharedVariants({ rinseOnly }) });
}

describe('stops', () => {
  const content = buildContentWithTreatment({
    variants: [buildVariant({ materials: ['cotton', 'wool'] })],
  });

  test.each<[string, Partial<TriageAnswers>, StopReason]>([
    ['a stop entry gives its own reason', { stainId: 'mildew' }, 'mold'],
    ['dryCleanOnly stops', { dryCleanOnly: true }, 'dry_clean_only'],
    ['delicate wool stops', { material: 'wool', delicate: true }, 'delicate'],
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
    const content = buildContentWithRinseOnlySteps('rinse', 'vinegar', 'dry');

    expect(evaluateGuide(content, { treatedWith: 'bleach' }).stepIds).toEqual(['rinse', 'dry']);
  });

  test('lists no supply of a removed step', () => {
    const content = buildContentWithRinseOnlySteps('rinse', 'vinegar', 'dry');

    expect(evaluateGuide(content, { treatedWith: 'bleach' }).guide.supplies).toEqual([]);
  });

  test('stops when no step remains', () => {
    const content = buildContentWithRinseOnlySteps('vinegar');

    const result = evaluateTriage(content, buildTriageAnswers({ treatedWith: 'bleach' }));

    expect(result).toMatchObject({ kind: 'stop', reason: 'no_safe_guide' });
  });
});

describe('after a commercial remover', () => {
  test('puts a rinse before the normal guide', () => {
    const content = buildContentWithSteps('dish_soap', 'dry');

    const { stepIds } = evaluateGuide(content, { treatedWith: 'commercial_remover' });

    expect(stepIds).toEqual(['remover_rinse', 'dish_soap', 'dry']);
  });

  test('puts the rinse after the label check of a cover', () => {
    const { stepIds } = evaluateGuide(buildContentWithSteps('label_check', 'dish_soap'), {
      treatedWith: 'commercial_remover',
      material: 'upholstery_removable_cover',
    });

    expect(stepIds).toEqual(['label_check', 'cover_remover_rinse', 'dish_soap']);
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

  test('dryer_ignition for a treatment with flammableResidue', () => {
    const content = buildContentWithTreatment({ flammableResidue: true });

    expect(evaluateGuide(content).warnings).toEqual(['dryer_ignition']);
  });

  test.each(['alcohol', 'acetone'])('dryer_ignition for a guide that uses %s', stepId => {
    expect(evaluateGuide(buildContentWithSteps(stepId)).warnings).toEqual(['dryer_ignition']);
  });
});
