import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import {
  applyStepBack,
  applyStepEvent,
  findReopenableStep,
} from '@/stains/rules/step-progress.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';

export function answerCurrentStep(stainCase: Case, answer: StepAnswer): Case {
  const stepId = findCurrentStep(stainCase)?.id ?? '';
  return applyStepEvent(FAKE_CONTENT, stainCase, { stepId, answer }, getTimeAfter(60));
}

export function reopenLastStep(stainCase: Case): Case {
  return applyStepBack(
    FAKE_CONTENT,
    stainCase,
    findReopenableStep(stainCase)?.id ?? '',
    getTimeAfter(60)
  );
}

/** Returns the ids of the current step and those after it. */
export function listRemainingStepIds({ guide, currentStepIndex }: Case): string[] {
  return (guide?.steps ?? []).slice(currentStepIndex).map(step => step.id);
}
