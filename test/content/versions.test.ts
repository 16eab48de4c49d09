import type { Content } from '@/stains/interfaces/content.interface';
import { computeFingerprints, listUnversionedChanges } from '../../scripts/content/fingerprints';
import recordedFingerprints from '../fixtures/content-fingerprints.json';
import {
  buildContent,
  buildStages,
  buildStepRecord,
  buildTreatment,
  buildVariant,
} from '../support/content-builders';
import { content } from './support/bundled-content';

describe('the bundled content', () => {
  const fingerprints = computeFingerprints(content);

  test('has a higher version wherever its steps changed', () => {
    expect(listUnversionedChanges(recordedFingerprints, fingerprints)).toEqual([]);
  });

  test('has the fingerprints that `npm run content:fingerprints` recorded', () => {
    expect(fingerprints).toEqual(recordedFingerprints);
  });
});

describe('listUnversionedChanges', () => {
  const original = buildContent();
  const changedStep = buildStepRecord('rinse', null, { timerSeconds: 60 });
  const variants = [buildVariant({ stages: buildStages(['vinegar']) })];

  function listChanges(overrides: Partial<Content>): string[] {
    return listUnversionedChanges(
      computeFingerprints(original),
      computeFingerprints(buildContent(overrides))
    );
  }

  test.each<[string, Partial<Content>]>([
    ['stage', { treatments: { tannin: buildTreatment({ variants }) } }],
    ['follow-up', { steps: { ...original.steps, rinse: changedStep } }],
    ['spot test', { steps: { ...original.steps, dish_soap_test: changedStep } }],
    ['named list', { stepLists: { ...original.stepLists, rinse: ['rinse'] } }],
  ])('reports a treatment with a changed %s', (_description, overrides) => {
    expect(listChanges(overrides)).toEqual(['tannin']);
  });

  test('reports a changed shared step', () => {
    expect(listChanges({ steps: { ...original.steps, patch_rinse: changedStep } })).toEqual([
      'shared-steps',
    ]);
  });

  test('accepts a change with a higher version', () => {
    expect(
      listChanges({ treatments: { tannin: buildTreatment({ variants, version: 2 }) } })
    ).toEqual([]);
  });

  test('ignores a step that the treatment does not use', () => {
    expect(listChanges({ steps: { ...original.steps, acetone: changedStep } })).toEqual([]);
  });
});
