import {
  canExceedEstimate,
  countPlannedSteps,
  estimateMinutes,
  listRequiredSteps,
} from '@/stains/rules/guide-steps.rule';
import { buildStep } from '../support/case-builders';

describe('estimateMinutes', () => {
  test('adds one minute per step to the timers', () => {
    const steps = [...Array(4).fill(buildStep('apply')), buildStep('rinse', { timerSeconds: 600 })];

    expect(estimateMinutes(steps)).toBe(15);
  });

  test('excludes the steps after the first check', () => {
    const steps = [
      buildStep('apply', { timerSeconds: 480 }),
      buildStep('check'),
      buildStep('apply', { timerSeconds: 3600 }),
    ];

    expect(estimateMinutes(steps)).toBe(10);
  });

  test('excludes the closing steps', () => {
    const steps = [
      buildStep('apply', { timerSeconds: 540 }),
      buildStep('wash', { section: 'closing', timerSeconds: 3600 }),
    ];

    expect(estimateMinutes(steps)).toBe(10);
  });

  test('rounds to the nearest 5 minutes', () => {
    expect(estimateMinutes([buildStep('apply', { timerSeconds: 1800 })])).toBe(30);
  });

  test('rounds to the nearest 30 minutes from one hour up', () => {
    expect(estimateMinutes([buildStep('apply', { timerSeconds: 64 * 60 })])).toBe(60);
  });

  test('returns at least 5 minutes', () => {
    expect(estimateMinutes([buildStep('rinse')])).toBe(5);
  });
});

test('listRequiredSteps includes a later wash that replaces the closing one', () => {
  const steps = [buildStep('check'), buildStep('wash'), buildStep('dry', { section: 'closing' })];

  expect(listRequiredSteps(steps)).toEqual(steps);
});

test.each([
  [0, 3],
  [1, 3],
  [2, 5],
  [4, 6],
  [6, 6],
])('countPlannedSteps at index %d returns %d', (currentStepIndex, expectedCount) => {
  const stageSteps = (['apply', 'check', 'apply', 'check', 'apply'] as const).map(kind =>
    buildStep(kind)
  );
  const steps = [...stageSteps, buildStep('dry', { section: 'closing' })];

  expect(countPlannedSteps(steps, currentStepIndex)).toBe(expectedCount);
});

test('canExceedEstimate returns true for a soak that can be extended', () => {
  const soak = buildStep('apply', { timerSeconds: 3600, maxTimerSeconds: 21_600 });

  expect(canExceedEstimate([soak])).toBe(true);
});
