import type { Case } from '@/stains/interfaces/case.interface';
import { CLEANING_AGENTS, type CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import type { TriageAnswers } from '@/stains/interfaces/triage.interface';
import { listAgentsExcludedByFailure } from './agent.rule';
import { findFailedTest, findStartedStepId, listFailedAgents } from './case-log.rule';
import { findCurrentStep } from './current-step.rule';
import { getGuideProgress } from './guide/guide-progress';
import { buildGuide } from './guide-builder.rule';
import { needsGuideRestart } from './resume.rule';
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

function rebuildGuide(content: Content, stainCase: Case, steps: Step[]): Guide | null {
  const stain = getStain(content, stainCase.stainId);
  const answers = getCaseAnswers(stainCase);
  const progress = getGuideProgress(stainCase, steps, answers.excludedAgents);
  return stain.stopCause ? null : buildGuide(content, stain, answers, progress);
}

/** Returns null unless an exclusion removed a started step from steps, and it can continue now. */
function restoreStartedStep(content: Content, stainCase: Case, steps: Step[]): Guide | null {
  const { currentStepIndex } = stainCase;
  const stepId = findStartedStepId(stainCase);
  if (stepId === null || steps.some(step => step.id === stepId)) {
    return null;
  }
  const guide = rebuildGuide(content, stainCase, steps.slice(0, currentStepIndex));
  return guide?.steps.at(currentStepIndex)?.id === stepId ? guide : null;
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
  const guide =
    restoreStartedStep(content, stainCase, stainCase.guide.steps) ??
    rebuildGuide(content, stainCase, stainCase.guide.steps);
  return guide === null ? stainCase : { ...stainCase, guideId: guide.id, guide };
}
