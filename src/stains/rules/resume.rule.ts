import type { Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isFinalState } from './case-transition.rule';
import { findCurrentStep } from './current-step.rule';
import { getGuideVersion } from './guide-builder.rule';
import { findStain } from './stain.rule';

/** A stain counts as fresh for one hour. */
const STALE_AFTER_MS = 60 * 60 * 1000;

export type ResumeCheck = 'guide_updated' | 'stale_answers';

/** True when steps remain of a stored guide that content has changed or no longer has. */
export function needsGuideRestart(content: Content, stainCase: Case): boolean {
  const { guide } = stainCase;
  if (guide === null || findCurrentStep(stainCase) === null) {
    return false;
  }
  const stain = findStain(content, guide.stainId);
  return stain === null || stain.stopCause || getGuideVersion(content, stain) !== guide.version;
}

/** The closing wash and drying take hours, and they do not depend on the age of the stain. */
function hasProductToApply({ guide, currentStepIndex }: Case): boolean {
  return (
    guide === null ||
    guide.steps
      .slice(currentStepIndex)
      .some(step => step.section === 'stage' && step.cleaningAgent !== null)
  );
}

function hasStaleAnswers(stainCase: Case, timer: Timer | null, now: Date): boolean {
  if (isFinalState(stainCase.state) || !hasProductToApply(stainCase)) {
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
