import type { Variant } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { buildGuide } from '@/stains/rules/guide-builder.rule';
import { selectAlternativeGuide } from '@/stains/rules/triage.rule';
import {
  buildContent,
  buildSharedVariants,
  buildStain,
  buildTriageAnswers,
  buildVariant,
} from '../support/content-builders';

describe('selectAlternativeGuide', () => {
  const guide = buildGuide(
    buildContent(),
    buildStain(),
    buildVariant({ alternativeId: 'water_only' })
  );

  function selectAlternative(variant: Partial<Variant>, answers: Partial<TriageAnswers> = {}) {
    const alternatives = [buildVariant({ id: 'water_only', ...variant })];
    const content = buildContent({ sharedVariants: buildSharedVariants({ alternatives }) });
    return selectAlternativeGuide(content, buildTriageAnswers(answers), guide);
  }

  test('returns the guide that safeAlternativeGuideId names', () => {
    expect(selectAlternative({})?.id).toBe('coffee.water_only');
  });

  test('returns null for a guide without an alternative', () => {
    const guideWithoutAlternative = { ...guide, safeAlternativeGuideId: null };

    expect(
      selectAlternativeGuide(buildContent(), buildTriageAnswers(), guideWithoutAlternative)
    ).toBeNull();
  });

  test('returns null when an update removed the alternative', () => {
    expect(selectAlternative({ id: 'renamed' })).toBeNull();
  });

  test('returns null when an update removed the stain', () => {
    const content = buildContent({ stains: [] });

    expect(selectAlternativeGuide(content, buildTriageAnswers(), guide)).toBeNull();
  });

  test('gives the alternative no alternative of its own', () => {
    expect(selectAlternative({ alternativeId: 'water_only' })?.safeAlternativeGuideId).toBeNull();
  });

  test.each<[string, Partial<Variant>, Partial<TriageAnswers>]>([
    ['material', { materials: ['cotton'] }, { material: 'wool' }],
    ['heat', { stepIds: ['warm_wash'] }, { heatExposed: true }],
    ['delicate', { stepIds: ['vinegar'] }, { delicate: true }],
  ])('returns null when the alternative breaks the %s rule', (_rule, variant, answers) => {
    expect(selectAlternative(variant, answers)).toBeNull();
  });

  test('removes a step with a cleaning agent after an unknown product', () => {
    const alternative = selectAlternative(
      { stepIds: ['dish_soap', 'rinse'] },
      { treatedWith: 'unknown' }
    );

    expect(alternative?.steps.map(step => step.id)).toEqual(['rinse']);
  });

  test('does not repeat the rinse of a commercial remover', () => {
    const alternative = selectAlternative(
      { stepIds: ['water_test', 'dry'] },
      { treatedWith: 'commercial_remover' }
    );

    expect(alternative?.steps.map(step => step.id)).toEqual(['water_test', 'dry']);
  });
});
