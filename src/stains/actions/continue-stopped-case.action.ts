import type { Services } from '@/stains/interfaces/services.interface';
import {
  applyStopUndo,
  buildContinuedCase,
  canContinueStoppedCase,
} from '@/stains/rules/case-continuation.rule';
import { syncReminder } from './shared/reminder-sync';

export interface ContinuationRequest {
  stoppedCaseId: string;
  /** The id of the linked case to create. */
  caseId: string;
}

/**
 * Creates a linked case at the same step and moves the timer to it. Idempotent per caseId.
 * Resolves to 'outdated' when the stopped case is deleted or cannot be continued.
 */
export function continueStoppedCase(
  services: Services,
  { stoppedCaseId, caseId }: ContinuationRequest
): Promise<'continued' | 'limit_reached' | 'outdated'> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    if ((await cases.findCase(caseId))?.previousCaseId === stoppedCaseId) {
      return 'continued';
    }
    const stoppedCase = await cases.findCase(stoppedCaseId);
    if (stoppedCase === null || !canContinueStoppedCase(stoppedCase)) {
      return 'outdated';
    }
    const storedTimer = await timers.findTimer(stoppedCaseId);
    const now = services.clock.getNow();
    const result = await cases.insertCase(buildContinuedCase(stoppedCase, caseId, now), {
      stoppedCase: applyStopUndo(stoppedCase, now),
      timer: storedTimer && { ...storedTimer, caseId },
    });
    if (result === 'limit_reached') {
      return result;
    }
    syncReminder(services, caseId);
    return 'continued';
  });
}
