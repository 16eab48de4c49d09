import type { Case } from '@/stains/interfaces/case.interface';
import type { CleaningAgent } from '@/stains/interfaces/codes.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import { buildLogEntry, needsTriage } from './case-log.rule';
import { appendLogEntry, applyStop, markActive } from './case-transition.rule';
import { getCaseAnswers, refitGuide } from './guide-refit.rule';
import { needsGuideRestart } from './resume.rule';
import { findStain } from './stain.rule';
import { evaluateTriage } from './triage.rule';

/** Selects from content, which an app update may have changed since the case was created. */
function assignSelectedGuide(content: Content, stainCase: Case, now: Date): Case {
  if (!findStain(content, stainCase.stainId)) {
    return applyStop(stainCase, 'no_safe_guide', now);
  }
  const result = evaluateTriage(content, getCaseAnswers(stainCase));
  if (result.kind === 'stop') {
    return applyStop(stainCase, result.reason, now);
  }
  // The refit applies the skipped agents and a failed spot test, which the answers do not hold.
  return refitGuide(content, {
    ...markActive(stainCase, now),
    state: 'in_progress',
    guideId: result.guide.id,
    guide: result.guide,
    currentStepIndex: 0,
    warnings: [...new Set([...stainCase.warnings, ...result.warnings])],
  });
}

/** Returns the same object unless the state is 'triage' or 'paused' and Triage was answered. */
export function applyGuideStart(
  content: Content,
  stainCase: Case,
  missingAgents: CleaningAgent[],
  now: Date
): Case {
  if ((stainCase.state !== 'triage' && stainCase.state !== 'paused') || needsTriage(stainCase)) {
    return stainCase;
  }
  return assignSelectedGuide(content, { ...stainCase, missingAgents }, now);
}

/** Returns the same object unless the stored guide is outdated. */
export function applyGuideRestart(content: Content, stainCase: Case, now: Date): Case {
  if (!needsGuideRestart(content, stainCase)) {
    return stainCase;
  }
  const loggedCase = appendLogEntry(stainCase, buildLogEntry('guide_restarted', null, now));
  const restartedCase = assignSelectedGuide(content, loggedCase, now);
  if (restartedCase.stopReason !== null) {
    // The outdated guide stays stored, so the log must still refer to its steps.
    return applyStop(stainCase, restartedCase.stopReason, now);
  }
  // A restart does not confirm the answers, so it must not suppress the 'stale_answers' check.
  return { ...restartedCase, lastActiveAt: stainCase.lastActiveAt };
}
