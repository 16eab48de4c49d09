import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyStepBack } from '@/stains/rules/step-progress.rule';
import { commitTransition } from './shared/case-transition';

/** stepId names the step to reopen. */
export function reopenPreviousStep(
  services: Services,
  content: Content,
  { caseId, stepId }: { caseId: string; stepId: string }
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyStepBack(content, stainCase, stepId, now)
  );
}
