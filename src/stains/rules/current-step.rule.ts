import type { Case } from '@/stains/interfaces/case.interface';
import type { Step } from '@/stains/interfaces/guide.interface';

/** Returns null unless the case is in progress and a step remains. */
export function findCurrentStep(stainCase: Case): Step | null {
  if (stainCase.state !== 'in_progress') {
    return null;
  }
  return stainCase.guide?.steps[stainCase.currentStepIndex] ?? null;
}

export function isOutcomePending(stainCase: Case): boolean {
  return stainCase.state === 'in_progress' && findCurrentStep(stainCase) === null;
}
