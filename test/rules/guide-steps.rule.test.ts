import type { StepKind } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { estimateMinutes, getClosingStepIndex } from '@/stains/rules/guide-steps.rule';
import { buildStep } from '../support/case-builders';

function buildSteps(...kinds: StepKind[]): Step[] {
  return kinds.map(kind => buildStep(kind));
}

describe('getClosingStepIndex', () => {
  test('returns the first index of the trailing wash and dry steps', () => {
    expect(getClosingStepIndex(buildSteps('apply', 'rinse', 'dry', 'wash', 'dry'))).toBe(2);
  });

  test('ignores a wash step that other steps follow', () => {
    expect(getClosingStepIndex(buildSteps('wash', 'check', 'apply', 'dry'))).toBe(3);
  });

  test('returns the step count when the last step is neither wash nor dry', () => {
    expect(getClosingStepIndex(buildSteps('apply', 'rinse'))).toBe(2);
  });

  test('returns 0 when every step is a closing step', () => {
    expect(getClosingStepIndex(buildSteps('wash', 'dry'))).toBe(0);
  });
});

describe('estimateMinutes', () => {
  test('adds one minute per step to the timers', () => {
    const steps = [
      ...buildSteps('prepare', 'apply', 'rinse', 'apply'),
      buildStep('rinse', { timerSeconds: 600 }),
    ];

    expect(estimateMinutes(steps)).toBe(15);
  });

  test('leaves out the steps after the first check', () => {
    const steps = [
      buildStep('apply', { timerSeconds: 480 }),
      buildStep('check'),
      buildStep('apply', { timerSeconds: 3600 }),
    ];

    expect(estimateMinutes(steps)).toBe(10);
  });

  test('leaves out the closing steps', () => {
    expect(
      estimateMinutes([
        buildStep('apply', { timerSeconds: 540 }),
        buildStep('wash', { timerSeconds: 3600 }),
      ])
    ).toBe(10);
  });

  test('rounds to the nearest 5 minutes', () => {
    expect(estimateMinutes([buildStep('apply', { timerSeconds: 1800 })])).toBe(30);
  });

  test('returns at least 5 minutes', () => {
    expect(estimateMinutes(buildSteps('rinse', 'dry'))).toBe(5);
  });
});
