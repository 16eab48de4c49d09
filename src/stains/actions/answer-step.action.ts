import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyStepEvent, type StepEvent } from '@/stains/rules/step-progress.rule';
import { commitTransition } from './shared/case-transition';

export function answerStep(
  services: Services,
  content: Content,
  { caseId, ...event }: { caseId: string } & StepEvent
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyStepEvent(content, stainCase, event, now)
  );
}
