import { getObservedCondition, suggestStains } from '@/stains/rules/stain-observations.rule';
import { getBundledContent } from '../../dev/bundled-content';
import { buildTriageDraft } from '../support/case-builders';

const NO_OBSERVATIONS = { color: null, texture: null, context: null };

test('a location implies no condition', () => {
  expect(
    getObservedCondition(buildTriageDraft(), { ...NO_OBSERVATIONS, context: 'pocket' })
  ).toEqual({});
});

test('after_wash does not replace the products that the user selected', () => {
  const draft = buildTriageDraft({ treated: true, treatedProducts: ['bleach'] });

  expect(getObservedCondition(draft, { ...NO_OBSERVATIONS, context: 'after_wash' })).toEqual({
    fresh: false,
  });
});

test('suggestStains omits the marks of laundry for a carpet', () => {
  const stains = suggestStains(
    getBundledContent(),
    { ...NO_OBSERVATIONS, color: 'black_grey' },
    'carpet'
  );

  expect(stains.map(({ id }) => id)).not.toContain('collar_soil');
});
