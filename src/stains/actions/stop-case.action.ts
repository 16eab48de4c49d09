import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyStop, applyStopCondition } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

export interface StopRequest {
  caseId: string;
  reason: StopReason;
  /** The stop condition that was pressed. */
  conditionId?: string;
}

/** Stops for reason also when the current step no longer has conditionId. */
export function stopCase(
  services: Services,
  { caseId, reason, conditionId }: StopRequest
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) => {
    const reportedCase =
      conditionId === undefined ? stainCase : applyStopCondition(stainCase, conditionId, now);
    return applyStop(reportedCase, reason, now);
  });
}
