import type { Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { listGuideEntries } from './case-log.rule';
import { findCurrentTimer, findLaterSoak } from './case-timer.rule';
import { isFinalState } from './case-transition.rule';
import { findCurrentStep } from './current-step.rule';
import { getGuideVersion } from './guide-builder.rule';
import { findStain } from './stain.rule';
import { isTimerIdle } from './timer.rule';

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

function hasStaleAnswers(stainCase: Case, storedTimer: Timer | null, now: Date): boolean {
  if (isFinalState(stainCase.state) || !hasProductToApply(stainCase)) {
    return false;
  }
  const idleSinceMs = Math.max(
    Date.parse(stainCase.lastActiveAt),
    Date.parse(findCurrentTimer(stainCase, storedTimer)?.endsAt ?? stainCase.lastActiveAt)
  );
  return now.getTime() - idleSinceMs >= STALE_AFTER_MS;
}

/** True at a started application or soak, and at the airing and the rinse that follow a product. */
function hasProductOnFabric(stainCase: Case, storedTimer: Timer | null): boolean {
  const step = findCurrentStep(stainCase);
  if (step === null) {
    return false;
  }
  if (findLaterSoak(stainCase, storedTimer) !== null) {
    return true;
  }
  if (step.kind === 'apply' || step.maxTimerSeconds !== null) {
    const timer = findCurrentTimer(stainCase, storedTimer);
    return timer !== null && !isTimerIdle(timer);
  }
  if (step.isFollowUp) {
    return step.kind !== 'check';
  }
  return (
    step.kind === 'rinse' && listGuideEntries(stainCase.log).some(({ agent }) => agent !== null)
  );
}

/**
 * Returns changedCase with the lastActiveAt of storedCase while 'stale_answers' is deferred until
 * the rinse, so that the question still follows it.
 */
export function preserveStaleAnswers(
  changedCase: Case,
  storedCase: Case,
  storedTimer: Timer | null,
  now: Date
): Case {
  const isQuestionDeferred =
    hasProductOnFabric(storedCase, storedTimer) && hasStaleAnswers(storedCase, storedTimer, now);
  return isQuestionDeferred
    ? { ...changedCase, lastActiveAt: storedCase.lastActiveAt }
    : changedCase;
}

/**
 * Returns what the user must confirm before the case continues, or null. A product on the fabric
 * is rinsed out first, because either check can lead to a guide that applies it again.
 */
export function getResumeCheck(
  content: Content,
  stainCase: Case,
  storedTimer: Timer | null,
  now: Date
): ResumeCheck | null {
  if (hasProductOnFabric(stainCase, storedTimer)) {
    return null;
  }
  if (needsGuideRestart(content, stainCase)) {
    return 'guide_updated';
  }
  return hasStaleAnswers(stainCase, storedTimer, now) ? 'stale_answers' : null;
}
