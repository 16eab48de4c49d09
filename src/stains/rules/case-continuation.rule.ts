import type { Case } from '@/stains/interfaces/case.interface';
import { buildLogEntry } from './case-log.rule';
import { appendLogEntry } from './case-transition.rule';

/**
 * True when a stop condition stopped the case and no linked case has continued it. False after an
 * exposure that the user confirmed separately from that condition.
 */
export function canContinueStoppedCase({ state, log, stopReason, humanExposure }: Case): boolean {
  const hasConfirmedExposure = humanExposure && stopReason !== 'human_exposure';
  return state === 'stopped' && log.at(-1)?.type === 'harm_reported' && !hasConfirmedExposure;
}

/** The case stays stopped. The log entry prevents a second continuation. */
export function applyStopUndo(stoppedCase: Case, now: Date): Case {
  return appendLogEntry(stoppedCase, buildLogEntry('stop_undone', null, now));
}

/** Returns a linked copy of stoppedCase as it was before its last entry, 'harm_reported'. */
export function buildContinuedCase(stoppedCase: Case, id: string, now: Date): Case {
  const timestamp = now.toISOString();
  return {
    ...stoppedCase,
    id,
    previousCaseId: stoppedCase.id,
    createdAt: timestamp,
    updatedAt: timestamp,
    state: 'in_progress',
    stopReason: null,
    humanExposure: false,
    log: stoppedCase.log.slice(0, -1),
    // Deleting a case deletes its photo file, so two cases cannot share one.
    photoUri: null,
  };
}
