import type { Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isFinalState } from './case-transition.rule';
import { findCurrentStep } from './current-step.rule';
import { findGuide } from './guide-builder.rule';
import { getClosingStepIndex } from './guide-steps.rule';

/** A stain counts as fresh for one hour. */
const STALE_AFTER_MS = 60 * 60 * 1000;

export type ResumeCheck = 'guide_updated' | 'stale_answers';

/** True when steps remain of a stored guide that content has changed or no longer has. */
export function needsGuideRestart(content: Content, stainCase: Case): boolean {
  const { guide } = stainCase;
  if (guide === null || findCurrentStep(stainCase) === null) {
    return false;
  }
  return findGuide(content, guide.id)?.version !== guide.version;
}

function hasStaleAnswers(stainCase: Case, timer: Timer | null, now: Date): boolean {
  const { guide } = stainCase;
  // A safe alternative uses only water, and new answers would lead back to the agent that failed.
  if (!stainCase.fresh || stainCase.usesAlternative || isFinalState(stainCase.state)) {
    return false;
  }
  // Washing and drying take hours, and no later step depends on the answers.
  if (guide !== null && stainCase.currentStepIndex >= getClosingStepIndex(guide.steps)) {
    return false;
  }
  const idleSinceMs = Math.max(
    Date.parse(stainCase.lastActiveAt),
    Date.parse(timer?.endsAt ?? stainCase.lastActiveAt)
  );
  return now.getTime() - idleSinceMs >= STALE_AFTER_MS;
}

/** Returns what the user must confirm before the case continues, or null. */
export function getResumeCheck(
  content: Content,
  stainCase: Case,
  timer: Timer | null,
  now: Date
): ResumeCheck | null {
  if (needsGuideRestart(content, stainCase)) {
    return 'guide_updated';
  }
  return hasStaleAnswers(stainCase, timer, now) ? 'stale_answers' : null;
}
