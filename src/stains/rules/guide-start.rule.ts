import type { Case } from '@/stains/interfaces/case.interface';
import type { Content } from '@/stains/interfaces/content.interface';
import { applyStop, assignGuide } from './case-transition.rule';
import { needsGuideRestart } from './resume.rule';
import { findStain } from './stain.rule';
import { evaluateTriage, selectAlternativeGuide } from './triage.rule';

/** Selects from content, which an app update may have changed since the case was created. */
function assignSelectedGuide(content: Content, stainCase: Case, now: Date): Case {
  if (!findStain(content, stainCase.stainId)) {
    return applyStop(stainCase, 'no_safe_guide', now);
  }
  const result = evaluateTriage(content, stainCase);
  if (result.kind === 'stop') {
    return applyStop(stainCase, result.reason, now);
  }
  // A fabric that failed a spot test never returns to the stronger method.
  const guide = stainCase.usesAlternative
    ? selectAlternativeGuide(content, stainCase, result.guide)
    : result.guide;
  if (guide === null) {
    return applyStop(stainCase, 'spot_test_failed', now);
  }
  return {
    ...assignGuide(stainCase, guide, now),
    warnings: [...new Set([...stainCase.warnings, ...result.warnings])],
  };
}

/** Returns the same object unless the state is 'triage' or 'paused'. */
export function applyGuideStart(content: Content, stainCase: Case, now: Date): Case {
  if (stainCase.state !== 'triage' && stainCase.state !== 'paused') {
    return stainCase;
  }
  return assignSelectedGuide(content, stainCase, now);
}

/** Returns the same object unless the stored guide is outdated. */
export function applyGuideRestart(content: Content, stainCase: Case, now: Date): Case {
  if (!needsGuideRestart(content, stainCase)) {
    return stainCase;
  }
  // A restart does not confirm the answers, so it must not suppress the 'stale_answers' check.
  return { ...assignSelectedGuide(content, stainCase, now), lastActiveAt: stainCase.lastActiveAt };
}
