import type { Case } from '@/stains/interfaces/case.interface';
import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { addContainingProducts, isLiquidAgent, listAgentsExcludedByFailure } from './agent.rule';
import {
  findFailedTest,
  isCompletion,
  listAppliedAgents,
  listFailedAgents,
  listGuideEntries,
  listSkippedAgents,
  listUnrevertedEntries,
  wasStepStarted,
} from './case-log.rule';
import type { GuideProgress } from './guide/guide-context.interface';
import { buildGuide } from './guide-builder.rule';
import { needsGuideRestart } from './resume.rule';
import { findCurrentStep } from './current-step.rule';
import { getStain } from './stain.rule';

function listExcludedAgents(stainCase: Case): CleaningAgent[] {
  // A failure without an agent is that of plain water, or one that database version 1 did not name.
  if (findFailedTest(stainCase)?.agent === null) {
    return [...CLEANING_AGENTS];
  }
  return [
    ...stainCase.missingAgents,
    ...listFailedAgents(stainCase).flatMap(listAgentsExcludedByFailure),
  ];
}

export function getCaseAnswers(stainCase: Case): TriageAnswers {
  return { ...stainCase, excludedAgents: listExcludedAgents(stainCase) };
}

/** Returns the run of follow-ups that starts at startIndex. */
function listFollowUps(steps: Step[], startIndex: number): Step[] {
  const laterSteps = steps.slice(startIndex);
  const endIndex = laterSteps.findIndex(step => !step.isFollowUp);
  return endIndex === -1 ? laterSteps : laterSteps.slice(0, endIndex);
}

/**
 * Returns the steps from the current one onwards that a refit must keep: the pending follow-ups,
 * each started step and its follow-ups. Of an application that cannot go on, only the follow-ups stay.
 */
function listStepsUnderWay(
  stainCase: Case,
  steps: Step[],
  unavailableAgents: CleaningAgent[]
): Step[] {
  const remainingSteps = steps.slice(stainCase.currentStepIndex);
  const startedSteps = remainingSteps.flatMap((step, index) => {
    // Going back from a closing step leaves nothing on the fabric, and reopens the stages.
    const isRevertedClosing = step.section === 'closing' && index > 0;
    if (step.isFollowUp || isRevertedClosing || !wasStepStarted(stainCase, step.id)) {
      return [];
    }
    const canContinue =
      step.requiresSpotTest || !unavailableAgents.some(agent => agent === step.cleaningAgent);
    return [...(canContinue ? [step] : []), ...listFollowUps(remainingSteps, index + 1)];
  });
  return [...listFollowUps(remainingSteps, 0), ...startedSteps];
}

function findPendingRinse(stainCase: Case, stepsUnderWay: Step[]): GuideProgress['pendingRinse'] {
  if (stepsUnderWay.some(step => step.kind === 'rinse')) {
    return null;
  }
  const entries = listGuideEntries(stainCase.log);
  const recentEntries = entries.slice(entries.map(isCompletion).lastIndexOf(true) + 1);
  if (recentEntries.some(entry => entry.type === 'test_failed' && isLiquidAgent(entry.agent))) {
    return 'testPatchRinse';
  }
  const isLiquidSkipped = listSkippedAgents(stainCase)
    .filter(isLiquidAgent)
    .some(agent =>
      recentEntries.some(
        entry =>
          entry.type === 'product_skipped' && entry.stepKind === 'apply' && entry.agent === agent
      )
    );
  return isLiquidSkipped ? 'skippedProductRinse' : null;
}

function getProgress(stainCase: Case, steps: Step[], answers: TriageAnswers): GuideProgress {
  const skippedAgents = addContainingProducts(listSkippedAgents(stainCase));
  const confirmation = listUnrevertedEntries(listGuideEntries(stainCase.log)).find(
    entry => entry.type === 'check_confirmed'
  );
  // Once the stain is gone, an application that was started earlier is only rinsed out.
  const isPretreatmentOver = confirmation !== undefined;
  const stepsUnderWay = listStepsUnderWay(stainCase, steps, [
    ...answers.excludedAgents,
    ...skippedAgents,
  ]).filter(
    step =>
      !isPretreatmentOver ||
      step.section === 'closing' ||
      (step.isFollowUp && step.kind !== 'check')
  );
  return {
    keptSteps: [...steps.slice(0, stainCase.currentStepIndex), ...stepsUnderWay],
    pendingRinse: findPendingRinse(stainCase, stepsUnderWay),
    appliedAgents: listAppliedAgents(stainCase.log),
    skippedAgents,
    failedAgent: findFailedTest(stainCase)?.agent ?? null,
    confirmedCheckId: confirmation?.stepId ?? null,
  };
}

/**
 * Builds the remaining steps again from the answers and the log. Returns the same object unless a
 * step remains of a guide that is up to date.
 */
export function refitGuide(content: Content, stainCase: Case): Case {
  if (
    stainCase.guide === null ||
    findCurrentStep(stainCase) === null ||
    needsGuideRestart(content, stainCase)
  ) {
    return stainCase;
  }
  const stain = getStain(content, stainCase.stainId);
  const answers = getCaseAnswers(stainCase);
  const progress = getProgress(stainCase, stainCase.guide.steps, answers);
  const guide = stain.stopCause ? null : buildGuide(content, stain, answers, progress);
  return guide === null ? stainCase : { ...stainCase, guideId: guide.id, guide };
}
