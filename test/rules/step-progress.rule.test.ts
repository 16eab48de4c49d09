import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import { applyStop } from '@/stains/rules/case-transition.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { applyStepBack, applyStepEvent } from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildCaseAtStep } from '../support/case-builders';

const NOW = getTimeAfter(60);

function sendAnswer(
  stainCase: Case,
  stepId: string,
  answer: StepAnswer,
  guideId = 'coffee.standard'
): Case {
  return applyStepEvent(FAKE_CONTENT, stainCase, { guideId, stepId, answer }, NOW);
}

function answerAtStep(stepId: string, answer: StepAnswer): Case {
  return sendAnswer(buildCaseAtStep(stepId), stepId, answer);
}

function reopenLastStep(stainCase: Case): Case {
  return applyStepBack(stainCase, stainCase.currentStepIndex, NOW);
}

describe('applyStepEvent', () => {
  test.each<[string, StepAnswer, string]>([
    ['water_test', 'passed', 'dish_soap'],
    ['dish_soap', 'done', 'soap_rinse'],
    ['check', 'stain_remains', 'vinegar_test'],
    ['check', 'stain_gone', 'wash'],
  ])('moves from %s with %s to %s', (stepId, answer, expectedStepId) => {
    expect(findCurrentStep(answerAtStep(stepId, answer))?.id).toBe(expectedStepId);
  });

  test('does not list skipped steps as completed', () => {
    expect(answerAtStep('check', 'stain_gone').completedStepIds).toEqual([
      'water_test',
      'dish_soap',
      'soap_rinse',
      'check',
    ]);
  });

  test('stays in progress after the last step', () => {
    expect(answerAtStep('dry', 'done')).toMatchObject({
      state: 'in_progress',
      currentStepIndex: 9,
    });
  });

  test('stores a passed spot test', () => {
    expect(answerAtStep('water_test', 'passed').spotTest).toBe('passed');
  });

  test('records the agents of completed apply and wash steps', () => {
    expect(answerAtStep('wash', 'done').usedAgents).toEqual([
      'dish_soap',
      'vinegar',
      'laundry_detergent',
    ]);
  });

  test.each(['water_test', 'soap_rinse'])('ignores an event for %s at dish_soap', stepId => {
    const stainCase = buildCaseAtStep('dish_soap');

    expect(sendAnswer(stainCase, stepId, 'done')).toBe(stainCase);
  });

  test.each<[StepAnswer, string]>([
    ['done', 'water_test'],
    ['done', 'check'],
    ['failed', 'dish_soap'],
    ['stain_gone', 'dish_soap'],
  ])('ignores %s, which the kind of %s does not accept', (answer, stepId) => {
    const stainCase = buildCaseAtStep(stepId);

    expect(sendAnswer(stainCase, stepId, answer)).toBe(stainCase);
  });

  test('ignores a stopped case', () => {
    const stainCase = applyStop(buildCaseAtStep('dish_soap'), 'user_stop', NOW);

    expect(sendAnswer(stainCase, 'dish_soap', 'done')).toBe(stainCase);
  });
});

describe('a failed spot test', () => {
  test('switches to the safe alternative at index 0', () => {
    expect(answerAtStep('vinegar_test', 'failed')).toMatchObject({
      state: 'in_progress',
      guideId: 'coffee.water_only',
      usesAlternative: true,
      spotTest: 'failed',
      currentStepIndex: 0,
      completedStepIds: [],
    });
  });

  test('keeps the agents of the replaced guide', () => {
    expect(answerAtStep('vinegar_test', 'failed').usedAgents).toEqual(['dish_soap']);
  });

  test('is not applied again to the step with the same id in the alternative', () => {
    const stainCase = answerAtStep('water_test', 'failed');

    expect(sendAnswer(stainCase, 'water_test', 'failed')).toBe(stainCase);
  });

  test('stops a case that already uses the alternative', () => {
    const stainCase = answerAtStep('water_test', 'failed');

    const { stopReason } = sendAnswer(stainCase, 'water_test', 'failed', 'coffee.water_only');

    expect(stopReason).toBe('spot_test_failed');
  });

  test('stops a case whose guide has no alternative', () => {
    const stainCase = buildCaseAtStep('water_test', { stainId: 'cooking_oil' });

    expect(sendAnswer(stainCase, 'water_test', 'failed', 'cooking_oil.standard')).toMatchObject({
      state: 'stopped',
      stopReason: 'spot_test_failed',
      spotTest: 'failed',
    });
  });
});

describe('applyStepBack', () => {
  test('reopens the last completed step', () => {
    expect(reopenLastStep(buildCaseAtStep('soap_rinse'))).toMatchObject({
      currentStepIndex: 1,
      completedStepIds: ['water_test'],
    });
  });

  test('returns to the check after stain_gone', () => {
    expect(findCurrentStep(reopenLastStep(answerAtStep('check', 'stain_gone')))?.id).toBe('check');
  });

  test('reopens the last step while the outcome is pending', () => {
    expect(findCurrentStep(reopenLastStep(buildCaseAtStep(null)))?.id).toBe('dry');
  });

  test('keeps the agent of the reopened step', () => {
    expect(reopenLastStep(buildCaseAtStep('soap_rinse')).usedAgents).toEqual(['dish_soap']);
  });

  test('ignores a fromStepIndex that is not the current index', () => {
    const stainCase = buildCaseAtStep('dish_soap');

    expect(applyStepBack(stainCase, 2, NOW)).toBe(stainCase);
  });

  test.each([
    ['at the first step', buildCaseAtStep('water_test')],
    ['at the first step of the alternative', answerAtStep('vinegar_test', 'failed')],
    ['that is stopped', applyStop(buildCaseAtStep('check'), 'user_stop', NOW)],
  ])('ignores a case %s', (_description, stainCase) => {
    expect(reopenLastStep(stainCase)).toBe(stainCase);
  });
});
