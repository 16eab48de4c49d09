import { estimateMinutes, listRequiredSteps } from '@/stains/rules/guide-steps.rule';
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

  test('returns at least 5 minutes', () => {
    expect(estimateMinutes([buildStep('rinse')])).toBe(5);
  });
});

test('listRequiredSteps includes a later wash that replaces the closing one', () => {
  const steps = [buildStep('check'), buildStep('wash'), buildStep('dry', { section: 'closing' })];

  expect(listRequiredSteps(steps)).toEqual(steps);
});
