import type { Services } from '@/stains/interfaces/services.interface';
import { applyStepBack } from '@/stains/rules/step-progress.rule';
import { commitTransition } from './shared/case-transition';

export function reopenPreviousStep(
  services: Services,
  { caseId, fromStepIndex }: { caseId: string; fromStepIndex: number }
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyStepBack(stainCase, fromStepIndex, now)
  );
}
