import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import type { StepKind } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { applyStop, assignGuide, markActive } from './case-transition.rule';
import { collectUsedAgents, findCurrentStep } from './current-step.rule';
import { getClosingStepIndex } from './guide-steps.rule';
import { selectAlternativeGuide } from './triage.rule';

export interface StepEvent {
  /** Distinguishes a step from the step with the same id in the safe alternative. */
  guideId: string;
  stepId: string;
  answer: StepAnswer;
}

const ACCEPTED_ANSWERS: Record<StepKind, StepAnswer[]> = {
  prepare: ['done'],
  spot_test: ['passed', 'failed'],
  apply: ['done'],
  rinse: ['done'],
  check: ['stain_gone', 'stain_remains'],
  wash: ['done'],
  dry: ['done'],
};

function failSpotTest(content: Content, stainCase: Case, guide: Guide, now: Date): Case {
  const failedCase: Case = { ...stainCase, spotTest: 'failed' };
  const alternative = stainCase.usesAlternative
    ? null
    : selectAlternativeGuide(content, stainCase, guide);
  if (alternative === null) {
    return applyStop(failedCase, 'spot_test_failed', now);
  }
  return { ...assignGuide(failedCase, alternative, now), usesAlternative: true };
}

function completeStep(stainCase: Case, guide: Guide, event: StepEvent, now: Date): Case {
  return {
    ...markActive(stainCase, now),
    currentStepIndex:
      event.answer === 'stain_gone'
        ? getClosingStepIndex(guide.steps)
        : stainCase.currentStepIndex + 1,
    completedStepIds: [...stainCase.completedStepIds, event.stepId],
    usedAgents: collectUsedAgents(stainCase),
    spotTest: event.answer === 'passed' ? 'passed' : stainCase.spotTest,
  };
}

/** Returns the same object unless event names the current step and its kind accepts the answer. */
export function applyStepEvent(
  content: Content,
  stainCase: Case,
  event: StepEvent,
  now: Date
): Case {
  const { guide } = stainCase;
  const step = findCurrentStep(stainCase);
  if (
    guide?.id !== event.guideId ||
    step?.id !== event.stepId ||
    !ACCEPTED_ANSWERS[step.kind].includes(event.answer)
  ) {
    return stainCase;
  }
  return event.answer === 'failed'
    ? failSpotTest(content, stainCase, guide, now)
    : completeStep(stainCase, guide, event, now);
}

/**
 * Reopens the last completed step, which after 'stain_gone' is not the preceding one. Returns the
 * same object unless the case is in progress at fromStepIndex and has a completed step.
 */
export function applyStepBack(stainCase: Case, fromStepIndex: number, now: Date): Case {
  const { guide, completedStepIds } = stainCase;
  if (
    stainCase.state !== 'in_progress' ||
    stainCase.currentStepIndex !== fromStepIndex ||
    guide === null ||
    completedStepIds.length === 0
  ) {
    return stainCase;
  }
  const lastStepId = completedStepIds[completedStepIds.length - 1];
  return {
    ...markActive(stainCase, now),
    currentStepIndex: guide.steps.findIndex(step => step.id === lastStepId),
    completedStepIds: completedStepIds.slice(0, -1),
  };
}
