import type { Outcome } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyOutcome } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

/** Completes a case that has no step left. */
export function recordOutcome(
  services: Services,
  { caseId, outcome }: { caseId: string; outcome: Outcome }
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyOutcome(stainCase, outcome, now)
  );
}
