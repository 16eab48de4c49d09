import type { Case, CaseLogEntry, CaseState, Outcome } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import { buildLogEntry } from './case-log.rule';
import { findCurrentStep, isOutcomePending } from './current-step.rule';

// Each apply function returns the same object when its event does not apply to the case.

export function isFinalState(state: CaseState): boolean {
  return state === 'completed' || state === 'stopped';
}

export function markActive(stainCase: Case, now: Date): Case {
  const timestamp = now.toISOString();
  return { ...stainCase, updatedAt: timestamp, lastActiveAt: timestamp };
}

export function appendLogEntry(stainCase: Case, entry: CaseLogEntry): Case {
  return { ...markActive(stainCase, new Date(entry.at)), log: [...stainCase.log, entry] };
}

export function applyPause(stainCase: Case, now: Date): Case {
  if (stainCase.state !== 'triage') {
    return stainCase;
  }
  return { ...markActive(stainCase, now), state: 'paused' };
}

/** A tick does not count as activity on the case. */
export function applySupplyCheck(stainCase: Case, supplyId: string, isChecked: boolean): Case {
  const { state, checkedSupplyIds } = stainCase;
  if (isFinalState(state) || checkedSupplyIds.includes(supplyId) === isChecked) {
    return stainCase;
  }
  const otherIds = checkedSupplyIds.filter(id => id !== supplyId);
  return { ...stainCase, checkedSupplyIds: isChecked ? [...otherIds, supplyId] : otherIds };
}

/** Ends the idle period that began at lastActiveAt, after which the answers count as stale. */
export function applyAnswerConfirmation(stainCase: Case, lastActiveAt: string, now: Date): Case {
  if (stainCase.lastActiveAt !== lastActiveAt || isFinalState(stainCase.state)) {
    return stainCase;
  }
  return markActive(stainCase, now);
}

/** A final case keeps its state and reason, but still sets humanExposure. */
export function applyStop(stainCase: Case, stopReason: StopReason, now: Date): Case {
  const humanExposure = stainCase.humanExposure || stopReason === 'human_exposure';
  if (!isFinalState(stainCase.state)) {
    return {
      ...markActive(stainCase, now),
      state: 'stopped',
      stopReason,
      humanExposure,
      awayReminderAt: null,
    };
  }
  if (humanExposure === stainCase.humanExposure) {
    return stainCase;
  }
  return { ...stainCase, updatedAt: now.toISOString(), humanExposure };
}

/** Stops the case for a stop condition of its current step. */
export function applyStopCondition(stainCase: Case, conditionId: string, now: Date): Case {
  const step = findCurrentStep(stainCase);
  const condition = step?.stopConditions.find(({ id }) => id === conditionId);
  if (condition === undefined) {
    return stainCase;
  }
  // Reopening a step declares that it was not done, so its agent is not recorded as used.
  const isJustReopened = stainCase.log.at(-1)?.type === 'step_reopened';
  const loggedCase = appendLogEntry(
    stainCase,
    buildLogEntry('harm_reported', isJustReopened ? null : step, now)
  );
  return applyStop(loggedCase, condition.reason, now);
}

export function applyOutcome(stainCase: Case, outcome: Outcome, now: Date): Case {
  if (!isOutcomePending(stainCase)) {
    return stainCase;
  }
  return { ...markActive(stainCase, now), state: 'completed', outcome };
}
