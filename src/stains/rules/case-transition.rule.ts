import type { Case, CaseState, Outcome } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { collectUsedAgents, isOutcomePending } from './current-step.rule';

// Each apply function returns the same object when its event does not apply to the case.

export function isFinalState(state: CaseState): boolean {
  return state === 'completed' || state === 'stopped';
}

export function markActive(stainCase: Case, now: Date): Case {
  const timestamp = now.toISOString();
  return { ...stainCase, updatedAt: timestamp, lastActiveAt: timestamp };
}

/** Puts the case on the first step of guide. Agents of a replaced guide stay recorded. */
export function assignGuide(stainCase: Case, guide: Guide, now: Date): Case {
  return {
    ...markActive(stainCase, now),
    state: 'in_progress',
    guideId: guide.id,
    guide,
    currentStepIndex: 0,
    completedStepIds: [],
    usedAgents: collectUsedAgents(stainCase),
  };
}

export function applyPause(stainCase: Case, now: Date): Case {
  if (stainCase.state !== 'triage') {
    return stainCase;
  }
  return { ...markActive(stainCase, now), state: 'paused' };
}

export function applyStop(stainCase: Case, stopReason: StopReason, now: Date): Case {
  if (isFinalState(stainCase.state)) {
    return stainCase;
  }
  return {
    ...markActive(stainCase, now),
    state: 'stopped',
    stopReason,
    usedAgents: collectUsedAgents(stainCase),
  };
}

export function applyOutcome(stainCase: Case, outcome: Outcome, now: Date): Case {
  if (!isOutcomePending(stainCase)) {
    return stainCase;
  }
  return { ...markActive(stainCase, now), state: 'completed', outcome };
}
