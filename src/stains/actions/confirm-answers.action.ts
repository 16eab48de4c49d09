import type { Services } from '@/stains/interfaces/services.interface';
import { applyAnswerConfirmation } from '@/stains/rules/case-transition.rule';
import { commitTransition } from './shared/case-transition';

/** Answers the 'stale_answers' check for the idle period that began at lastActiveAt. */
export function confirmAnswers(
  services: Services,
  { caseId, lastActiveAt }: { caseId: string; lastActiveAt: string }
): Promise<void> {
  return commitTransition(services, caseId, (stainCase, now) =>
    applyAnswerConfirmation(stainCase, lastActiveAt, now)
  );
}
