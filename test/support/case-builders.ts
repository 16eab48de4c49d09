import type { Case, StepAnswer } from '@/stains/interfaces/case.interface';
import type { StepKind } from '@/stains/interfaces/codes.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import type { TriageDraft } from '@/stains/interfaces/triage.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { applyGuideStart } from '@/stains/rules/guide-start.rule';
import { buildNewCase, FIRST_ATTEMPT, type NewCaseInput } from '@/stains/rules/new-case.rule';
import { applyStepEvent } from '@/stains/rules/step-progress.rule';
import { EMPTY_DRAFT } from '@/stains/rules/triage-draft.rule';
import { getTimeAfter } from '../fakes/fake-clock';
import { FAKE_CONTENT } from '../fakes/fake-content';
import { buildLocalText } from './content-builders';
import { evaluateGuide } from './guide-evaluation';

export const CASE_ID = 'case-1';

/** Coffee on cotton. */
export function buildTriageDraft(overrides: Partial<TriageDraft> = {}): TriageDraft {
  return { ...EMPTY_DRAFT, stainId: 'coffee', material: 'cotton', ...overrides };
}

export function buildNewCaseInput(overrides: Partial<NewCaseInput> = {}): NewCaseInput {
  return {
    id: CASE_ID,
    draft: buildTriageDraft(),
    humanExposure: false,
    previousCaseId: null,
    history: FIRST_ATTEMPT,
    ...overrides,
  };
}

/** Fresh coffee on cotton in state 'triage', created at START_TIME. */
export function buildCase(overrides: Partial<Case> = {}): Case {
  return { ...buildNewCase(FAKE_CONTENT, buildNewCaseInput(), getTimeAfter(0)), ...overrides };
}

export function buildStep(kind: StepKind, overrides: Partial<Step> = {}): Step {
  return {
    id: kind,
    section: 'stage',
    stageId: 'stage_0',
    isFollowUp: false,
    title: buildLocalText('Title'),
    text: buildLocalText('Text'),
    amounts: [],
    kind,
    technique: 'apply',
    cleaningAgent: null,
    usesHeat: false,
    warnings: [],
    stopConditions: [],
    timerSeconds: null,
    maxTimerSeconds: null,
    checkLabels: null,
    requiresSpotTest: kind === 'spot_test',
    ...overrides,
  };
}

/** The FAKE_CONTENT guide for fresh coffee on cotton. */
export function buildStoredGuide(overrides: Partial<Guide> = {}): Guide {
  return { ...evaluateGuide(FAKE_CONTENT).guide, ...overrides };
}

/** Returns the answer that leads to the following step. */
export function getAdvancingAnswer(step: Step): StepAnswer {
  if (step.kind === 'spot_test') {
    return 'passed';
  }
  return step.kind === 'check' ? 'no' : 'done';
}

/** Completes each step before stepId, or all steps if stepId is null. */
export function advanceToStep(stainCase: Case, stepId: string | null): Case {
  const step = findCurrentStep(stainCase);
  if ((step?.id ?? null) === stepId) {
    return stainCase;
  }
  if (step === null) {
    throw new Error(`Step not found: guideId=${stainCase.guideId}, stepId=${stepId}`);
  }
  const event = { stepId: step.id, answer: getAdvancingAnswer(step) };
  return advanceToStep(applyStepEvent(FAKE_CONTENT, stainCase, event, getTimeAfter(0)), stepId);
}

/**
 * Starts buildCase(overrides) on its FAKE_CONTENT guide and completes each step before stepId.
 * Null completes all steps, so that the outcome is pending.
 */
export function buildCaseAtStep(stepId: string | null, overrides: Partial<Case> = {}): Case {
  return advanceToStep(
    applyGuideStart(FAKE_CONTENT, buildCase(overrides), [], getTimeAfter(0)),
    stepId
  );
}

/** The 300-second timer of the step dish_soap, started at START_TIME. */
export function buildTimer(overrides: Partial<Timer> = {}): Timer {
  return {
    caseId: CASE_ID,
    stepId: 'dish_soap',
    endsAt: getTimeAfter(300).toISOString(),
    remainingSeconds: 300,
    durationSeconds: 300,
    maxDurationSeconds: null,
    soakStartedAt: null,
    running: true,
    reminderEnabled: false,
    reminderId: null,
    ...overrides,
  };
}

/** The 600-second timer of the step vinegar, a soak of at most 1800, started at START_TIME. */
export function buildSoakTimer(overrides: Partial<Timer> = {}): Timer {
  const durationSeconds = overrides.durationSeconds ?? 600;
  return buildTimer({
    stepId: 'vinegar',
    endsAt: getTimeAfter(durationSeconds).toISOString(),
    remainingSeconds: durationSeconds,
    durationSeconds,
    maxDurationSeconds: 1800,
    soakStartedAt: getTimeAfter(0).toISOString(),
    ...overrides,
  });
}

export function buildPausedTimer(remainingSeconds: number): Timer {
  return buildTimer({ running: false, endsAt: null, remainingSeconds });
}

/** Returns cases created one second apart, from `series-0` (the oldest) onwards. */
export function buildCaseSeries(count: number, overrides: Partial<Case> = {}): Case[] {
  const template = buildCase(overrides);
  return Array.from({ length: count }, (_, index) => ({
    ...template,
    id: `series-${index}`,
    createdAt: getTimeAfter(index).toISOString(),
  }));
}
