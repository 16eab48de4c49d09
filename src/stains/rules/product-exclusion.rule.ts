import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import { buildLogEntry, listSkippedAgents, wasStepStarted } from './case-log.rule';
import { appendLogEntry, isFinalState } from './case-transition.rule';
import { findCurrentStep } from './current-step.rule';
import { isDetergentWash } from './guide/step-exclusion';
import { refitGuide } from './guide-refit.rule';
import { isMainStep } from './guide-steps.rule';
import { needsGuideRestart } from './resume.rule';

// Each apply function returns the same object when its event does not apply to the case.

/**
 * Returns the agent that "Skip this product" would exclude at the current step. Returns null for a
 * started spot test, which must be answered, for a wash with a detergent or its test, and for an
 * outdated guide, which cannot be refitted.
 */
export function findSkippableAgent(content: Content, stainCase: Case): CleaningAgent | null {
  const step = findCurrentStep(stainCase);
  if (step === null || step.cleaningAgent === null || needsGuideRestart(content, stainCase)) {
    return null;
  }
  const application = stainCase.guide?.steps.slice(stainCase.currentStepIndex).find(isMainStep);
  const isWash = application !== undefined && isDetergentWash(application);
  const isStartedTest = step.requiresSpotTest && wasStepStarted(stainCase, step.id);
  return isWash || isStartedTest ? null : step.cleaningAgent;
}

export function applyProductSkip(
  content: Content,
  stainCase: Case,
  agent: CleaningAgent,
  now: Date
): Case {
  if (findSkippableAgent(content, stainCase) !== agent) {
    return stainCase;
  }
  const entry = buildLogEntry('product_skipped', findCurrentStep(stainCase), now);
  return refitGuide(content, appendLogEntry(stainCase, entry));
}

export function applySkipUndo(
  content: Content,
  stainCase: Case,
  agent: CleaningAgent,
  now: Date
): Case {
  if (isFinalState(stainCase.state) || !listSkippedAgents(stainCase).includes(agent)) {
    return stainCase;
  }
  const entry = { ...buildLogEntry('skip_undone', null, now), agent };
  return refitGuide(content, appendLogEntry(stainCase, entry));
}

/** Replaces the agents that the user does not have. It does not count as activity on the case. */
export function applyMissingAgents(
  content: Content,
  stainCase: Case,
  missingAgents: CleaningAgent[]
): Case {
  const isUnchanged =
    missingAgents.length === stainCase.missingAgents.length &&
    missingAgents.every(agent => stainCase.missingAgents.includes(agent));
  if (isUnchanged || isFinalState(stainCase.state)) {
    return stainCase;
  }
  return refitGuide(content, { ...stainCase, missingAgents });
}
