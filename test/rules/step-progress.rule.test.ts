import type { StepAnswer } from '@/stains/interfaces/case.interface';
import { applyStop } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { applyStepBack, applyStepEvent, applyStepStart } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildUpdatedContent, FAKE_CONTENT } from '../fakes/fake-content';
import { advanceToStep, buildCaseAtStep } from '../support/case-builders';
import { answerCurrentStep, listRemainingStepIds, reopenLastStep } from '../support/case-events';

const NOW = getTimeAfter(60);

function answerAtStep(stepId: string, answer: StepAnswer) {
  return answerCurrentStep(buildCaseAtStep(stepId), answer);
}

describe('applyStepEvent', () => {
  test.each<[string, StepAnswer, string]>([
    ['vinegar_test', 'passed', 'vinegar'],
    ['dish_soap', 'done', 'soap_rinse'],
    ['check', 'no', 'vinegar_test'],
    ['check', 'yes', 'wash'],
  ])('moves from %s with %s to %s', (stepId, answer, expectedStepId) => {
    expect(findCurrentStep(answerAtStep(stepId, answer))?.id).toBe(expectedStepId);
  });

  test('chooses the closing steps again once the stain is gone', () => {
    const [variant] = FAKE_CONTENT.treatments.tannin.variants;
    const content = buildUpdatedContent({
      version: 1,
      variants: [{ ...variant, closingListIds: ['warm_wash'] }],
    });

    const stainCase = applyStepEvent(
      content,
      buildCaseAtStep('check'),
      { stepId: 'check', answer: 'yes' },
      NOW
    );

    expect(listRemainingStepIds(stainCase)).toEqual(['warm_wash']);
  });

  test('stays in progress after the last step', () => {
    expect(answerAtStep('dry', 'done')).toMatchObject({
      state: 'in_progress',
      currentStepIndex: 9,
    });
  });

  test('stores a passed spot test', () => {
    expect(answerAtStep('vinegar_test', 'passed').spotTest).toBe('passed');
  });

  test.each(['blot', 'soap_rinse'])('ignores an event for %s at dish_soap', stepId => {
    const stainCase = buildCaseAtStep('dish_soap');

    expect(applyStepEvent(FAKE_CONTENT, stainCase, { stepId, answer: 'done' }, NOW)).toBe(
      stainCase
    );
  });

  test.each<[StepAnswer, string]>([
    ['done', 'vinegar_test'],
    ['done', 'check'],
    ['failed', 'dish_soap'],
    ['yes', 'dish_soap'],
  ])('ignores %s, which the kind of %s does not accept', (answer, stepId) => {
    const stainCase = buildCaseAtStep(stepId);

    expect(answerCurrentStep(stainCase, answer)).toBe(stainCase);
  });

  test('ignores a stopped case', () => {
    const stainCase = applyStop(buildCaseAtStep('dish_soap'), 'user_stop', NOW);

    expect(
      applyStepEvent(FAKE_CONTENT, stainCase, { stepId: 'dish_soap', answer: 'done' }, NOW)
    ).toBe(stainCase);
  });
});

describe('a failed spot test', () => {
  test('switches to the safe alternative', () => {
    expect(answerAtStep('vinegar_test', 'failed')).toMatchObject({
      state: 'in_progress',
      guideId: 'coffee.standard.alternative',
      spotTest: 'failed',
    });
  });

  test('is followed by a rinse of the patch and the rest without that agent', () => {
    expect(listRemainingStepIds(answerAtStep('vinegar_test', 'failed'))).toEqual([
      'patch_rinse',
      'oxygen_bleach_test',
      'oxygen_bleach',
      'rinse',
      'check.2',
      'wash',
      'dry',
    ]);
  });

  test('of dish soap is followed by tested water only', () => {
    const stainCase = answerCurrentStep(
      buildCaseAtStep('dish_soap_test', { material: 'wool' }),
      'failed'
    );

    expect(listRemainingStepIds(stainCase)).toEqual([
      'patch_rinse',
      'water_test',
      'water_soak',
      'dry',
    ]);
  });

  test('after the application was started is followed by its full rinse', () => {
    const stainCase = reopenLastStep(applyStepStart(buildCaseAtStep('vinegar'), NOW));

    expect(findCurrentStep(answerCurrentStep(stainCase, 'failed'))?.id).toBe('vinegar_rinse');
  });

  test('stops a case that already uses the alternative', () => {
    const stainCase = advanceToStep(answerAtStep('vinegar_test', 'failed'), 'oxygen_bleach_test');

    expect(answerCurrentStep(stainCase, 'failed').stopReason).toBe('spot_test_failed');
  });

  test('of plain water stops the case', () => {
    const stainCase = buildCaseAtStep('water_test', {
      material: 'silk',
      previousFailedAgents: ['dish_soap'],
    });

    expect(answerCurrentStep(stainCase, 'failed')).toMatchObject({
      state: 'stopped',
      stopReason: 'spot_test_failed',
      spotTest: 'failed',
    });
  });
});

describe('applyStepBack', () => {
  test('reopens the last completed step', () => {
    expect(findCurrentStep(reopenLastStep(buildCaseAtStep('soap_rinse')))?.id).toBe('dish_soap');
  });

  test('restores the later stages when a confirmed check is reopened', () => {
    const afterWash = answerCurrentStep(answerAtStep('check', 'yes'), 'done');

    const stainCase = reopenLastStep(reopenLastStep(afterWash));

    expect(listRemainingStepIds(stainCase)).toEqual(listRemainingStepIds(buildCaseAtStep('check')));
  });

  test('reopens the last step while the outcome is pending', () => {
    expect(findCurrentStep(reopenLastStep(buildCaseAtStep(null)))?.id).toBe('dry');
  });

  test.each([
    ['a step that is not the last completed one', buildCaseAtStep('check'), 'dish_soap'],
    ['a failed spot test', answerAtStep('vinegar_test', 'failed'), 'vinegar_test'],
    ['the step before a failed spot test', answerAtStep('vinegar_test', 'failed'), 'check'],
    ['a stopped case', applyStop(buildCaseAtStep('check'), 'user_stop', NOW), 'soap_rinse'],
  ])('ignores %s', (_description, stainCase, stepId) => {
    expect(applyStepBack(FAKE_CONTENT, stainCase, stepId, NOW)).toBe(stainCase);
  });
});
