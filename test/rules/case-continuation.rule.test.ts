import type { Case } from '@/stains/interfaces/case.interface';
import {
  applyStopUndo,
  buildContinuedCase,
  canContinueStoppedCase,
} from '@/stains/rules/case-continuation.rule';
import { applyStop, applyStopCondition } from '@/stains/rules/case-transition.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { buildCaseAtStep, CASE_ID } from '../support/case-builders';
import { answerCurrentStep } from '../support/case-events';

const NOW = getTimeAfter(60);
const OPEN_CASE = buildCaseAtStep('vinegar', { attemptNumber: 2, photoUri: 'photo.jpg' });
const STOPPED_CASE = applyStopCondition(OPEN_CASE, 'dye_runs', NOW);
const EXPOSURE_CASE: Case = { ...STOPPED_CASE, stopReason: 'human_exposure', humanExposure: true };

describe('canContinueStoppedCase', () => {
  test.each([
    ['a stop condition', STOPPED_CASE],
    ['a stop condition for an exposure', EXPOSURE_CASE],
  ])('is true after %s', (_description, stainCase) => {
    expect(canContinueStoppedCase(stainCase)).toBe(true);
  });

  test.each([
    ['a stop without a condition', applyStop(OPEN_CASE, 'user_stop', NOW)],
    ['an exposure that was confirmed later', applyStop(STOPPED_CASE, 'human_exposure', NOW)],
    ['an earlier continuation', applyStopUndo(STOPPED_CASE, NOW)],
  ])('is false after %s', (_description, stainCase) => {
    expect(canContinueStoppedCase(stainCase)).toBe(false);
  });

  test('is false after a failed spot test', () => {
    const failedCase = answerCurrentStep(buildCaseAtStep('vinegar_test'), 'failed');

    expect(canContinueStoppedCase(applyStop(failedCase, 'spot_test_failed', NOW))).toBe(false);
  });
});

describe('buildContinuedCase', () => {
  const continuedCase = buildContinuedCase(STOPPED_CASE, 'case-2', NOW);

  test('is in progress at the same step', () => {
    expect(continuedCase).toMatchObject({
      state: 'in_progress',
      stopReason: null,
      currentStepIndex: OPEN_CASE.currentStepIndex,
    });
  });

  test('links to the stopped case under the same attempt number', () => {
    expect(continuedCase).toMatchObject({ previousCaseId: CASE_ID, attemptNumber: 2 });
  });

  test('has the log from before the stop', () => {
    expect(continuedCase.log).toEqual(OPEN_CASE.log);
  });

  test('does not reference the photo file of the stopped case', () => {
    expect(continuedCase.photoUri).toBeNull();
  });

  test('drops the exposure of the stop condition', () => {
    expect(buildContinuedCase(EXPOSURE_CASE, 'case-2', NOW).humanExposure).toBe(false);
  });
});
