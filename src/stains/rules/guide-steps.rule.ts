import type { Step } from '@/stains/interfaces/guide.interface';

/** Time to read and carry out one step, in addition to its timer. */
const HANDLING_SECONDS_PER_STEP = 60;
const ESTIMATE_PRECISION_MINUTES = 5;

/** True for a step that is chosen from a list of its own: neither a spot test nor a follow-up. */
export function isMainStep(step: Step): boolean {
  return !step.isFollowUp && !step.requiresSpotTest;
}

/** Returns the steps that are done even if the stain is gone at the first check of a stage. */
export function listRequiredSteps(steps: Step[]): Step[] {
  const checkIndex = steps.findIndex(step => step.kind === 'check' && step.checkLabels === null);
  // The closing steps omit their wash after a stage that washes, and regain it without that stage.
  const washes = steps.filter(step => step.kind === 'wash');
  const requiredWash = washes.find(step => step.section === 'closing') ?? washes.at(0);
  return steps.filter(
    (step, index) =>
      checkIndex === -1 ||
      index <= checkIndex ||
      step.section === 'closing' ||
      step === requiredWash
  );
}

/** Returns the time that steps take when each soak ends at its first check. */
export function getTotalMinutes(steps: Step[]): number {
  const timerSeconds = steps.reduce((total, step) => total + (step.timerSeconds ?? 0), 0);
  return (timerSeconds + steps.length * HANDLING_SECONDS_PER_STEP) / 60;
}

/** Returns the duration of the required steps without washing and drying, in multiples of 5 minutes. */
export function estimateMinutes(steps: Step[]): number {
  const minutes = getTotalMinutes(
    listRequiredSteps(steps).filter(step => step.section !== 'closing' || step.requiresSpotTest)
  );
  const intervalCount = Math.round(minutes / ESTIMATE_PRECISION_MINUTES);
  return Math.max(1, intervalCount) * ESTIMATE_PRECISION_MINUTES;
}
