import type { Step } from '@/stains/interfaces/guide.interface';

/** Time to read and carry out one step, in addition to its timer. */
const HANDLING_SECONDS_PER_STEP = 60;
const ESTIMATE_PRECISION_MINUTES = 5;

function isClosingStep(step: Step): boolean {
  return step.kind === 'wash' || step.kind === 'dry';
}

/**
 * Returns the first index of the trailing run of wash and dry steps, or steps.length if there is
 * none. A check step skips to this index when the stain is gone.
 */
export function getClosingStepIndex(steps: Step[]): number {
  let index = steps.length;
  while (index > 0 && isClosingStep(steps[index - 1])) {
    index -= 1;
  }
  return index;
}

/** Returns the steps up to and including the first check, without the closing steps. */
export function getFirstStageSteps(steps: Step[]): Step[] {
  const checkIndex = steps.findIndex(step => step.kind === 'check');
  return steps.slice(0, checkIndex === -1 ? getClosingStepIndex(steps) : checkIndex + 1);
}

/** Returns the duration of the first stage, rounded to 5 minutes and at least 5. */
export function estimateMinutes(steps: Step[]): number {
  const seconds = getFirstStageSteps(steps).reduce(
    (total, step) => total + HANDLING_SECONDS_PER_STEP + (step.timerSeconds ?? 0),
    0
  );
  const intervalCount = Math.round(seconds / 60 / ESTIMATE_PRECISION_MINUTES);
  return Math.max(1, intervalCount) * ESTIMATE_PRECISION_MINUTES;
}
