import { buildNewCase, type NewCaseInput } from '@/stains/rules/new-case.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildNewCaseInput, buildTriageDraft } from '../support/case-builders';
import { buildLocalText } from '../support/content-builders';

function buildCaseFromInput(overrides: Partial<NewCaseInput> = {}) {
  return buildNewCase(FAKE_CONTENT, buildNewCaseInput(overrides), getTimeAfter(0));
}

test('starts a treatable case in triage without a guide', () => {
  expect(buildCaseFromInput()).toMatchObject({ state: 'triage', guideId: null, guide: null });
});

test('copies the cause and titles of the entry', () => {
  expect(buildCaseFromInput()).toMatchObject({
    cause: 'drink',
    stainTitles: buildLocalText('Coffee'),
  });
});

test('stores the warnings of the selected guide', () => {
  const draft = buildTriageDraft({ stainId: 'cooking_oil', heatExposed: true });

  expect(buildCaseFromInput({ draft }).warnings).toEqual(['no_heat_drying', 'dryer_ignition']);
});

test('stops with the reason of the matching stop rule', () => {
  const draft = buildTriageDraft({ dryCleanOnly: true });

  expect(buildCaseFromInput({ draft })).toMatchObject({
    state: 'stopped',
    stopReason: 'dry_clean_only',
  });
});

test('gives human exposure precedence over the stop reason of the entry', () => {
  const draft = buildTriageDraft({ stainId: 'mildew' });

  expect(buildCaseFromInput({ draft, humanExposure: true }).stopReason).toBe('human_exposure');
});

test('stores a missing answer as not given, beside its evaluated value', () => {
  const draft = buildTriageDraft({ stainId: 'mildew', material: null });

  expect(buildCaseFromInput({ draft })).toMatchObject({
    material: 'unknown',
    fresh: true,
    givenAnswers: { material: null, fresh: null },
  });
});

test('stores dryer_ignition on the stop of a flammable stain', () => {
  const draft = buildTriageDraft({ stainId: 'cooking_oil', dryCleanOnly: true });

  expect(buildCaseFromInput({ draft })).toMatchObject({
    state: 'stopped',
    warnings: ['dryer_ignition'],
  });
});
