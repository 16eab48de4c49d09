import type { Step } from '@/stains/interfaces/guide.interface';

/** Time to read and carry out one step, in addition to its timer. */
const HANDLING_SECONDS_PER_STEP = 60;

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

/** Returns the total that the user is shown: it assumes that the stain is gone at the next check. */
export function countPlannedSteps(steps: Step[], currentStepIndex = 0): number {
  return currentStepIndex + listRequiredSteps(steps.slice(currentStepIndex)).length;
}

/** True when further stages or a longer soak can follow the time that estimateMinutes covers. */
export function canExceedEstimate(steps: Step[]): boolean {
  return (
    countPlannedSteps(steps) < steps.length ||
    steps.some(step => (step.maxTimerSeconds ?? 0) > (step.timerSeconds ?? 0))
  );
}

/** Returns the time that steps take when each soak ends at its first check. */
export function getTotalMinutes(steps: Step[]): number {
  const timerSeconds = steps.reduce((total, step) => total + (step.timerSeconds ?? 0), 0);
  return (timerSeconds + steps.length * HANDLING_SECONDS_PER_STEP) / 60;
}

/**
 * Returns the duration of the required steps without washing and drying, in multiples of 5 minutes,
 * or of 30 minutes from one hour up.
 */
export function estimateMinutes(steps: Step[]): number {
  const minutes = getTotalMinutes(
    listRequiredSteps(steps).filter(step => step.section !== 'closing' || step.requiresSpotTest)
  );
  const precisionMinutes = minutes < 60 ? 5 : 30;
  return Math.max(1, Math.round(minutes / precisionMinutes)) * precisionMinutes;
}
