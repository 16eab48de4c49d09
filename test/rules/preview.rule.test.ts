import type { Variant } from '@/stains/interfaces/content.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { buildGuide } from '@/stains/rules/guide-builder.rule';
import { findAnswersForGuide, findFavouritePreview } from '@/stains/rules/preview.rule';
import {
  buildContentWithTreatment,
  buildStain,
  buildTriageAnswers,
  buildVariant,
} from '../support/content-builders';

describe('findAnswersForGuide', () => {
  const strong = buildVariant({ id: 'strong', stepIds: ['vinegar', 'rinse', 'dry'] });

  function findAnswersForVariant(variant: Variant, earlierVariants: Variant[] = []) {
    const content = buildContentWithTreatment({ variants: [...earlierVariants, variant] });
    return findAnswersForGuide(content, buildGuide(content, buildStain(), variant));
  }

  test('returns the default answers and the first material for an unconditional guide', () => {
    const variant = buildVariant({ materials: ['linen', 'cotton'] });

    expect(findAnswersForVariant(variant)).toEqual(buildTriageAnswers({ material: 'linen' }));
  });

  test.each<[Variant['conditions'], Partial<TriageAnswers>]>([
    [{ fresh: false }, { fresh: false }],
    [{ heat: true }, { heatExposed: true }],
    [{ treated: ['soap'] }, { treatedWith: 'soap' }],
  ])('changes only the answer that conditions %j require', (conditions, expected) => {
    expect(findAnswersForVariant(buildVariant({ conditions }))).toEqual(
      buildTriageAnswers(expected)
    );
  });

  test('sets delicate when a stronger variant wins on every material', () => {
    expect(findAnswersForVariant(buildVariant(), [strong])).toEqual(
      buildTriageAnswers({ delicate: true })
    );
  });

  test('prefers another material to setting delicate', () => {
    const gentle = buildVariant({ materials: ['cotton', 'silk'] });

    expect(findAnswersForVariant(gentle, [{ ...strong, materials: ['cotton'] }])).toEqual(
      buildTriageAnswers({ material: 'silk' })
    );
  });

  test('returns null for a guide that no answers select', () => {
    expect(findAnswersForVariant(buildVariant({ id: 'shadowed' }), [buildVariant()])).toBeNull();
  });
});

describe('findFavouritePreview', () => {
  const content = buildContentWithTreatment({
    variants: [buildVariant(), buildVariant({ id: 'shadowed' })],
  });

  test('returns the guide with the answers that select it', () => {
    expect(findFavouritePreview(content, 'coffee.standard')).toMatchObject({
      guide: { id: 'coffee.standard' },
      answers: buildTriageAnswers(),
    });
  });

  test.each(['coffee.deleted', 'coffee.shadowed'])('returns null for guideId=%s', guideId => {
    expect(findFavouritePreview(content, guideId)).toBeNull();
  });
});
