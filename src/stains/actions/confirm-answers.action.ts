import type { Services } from '@/stains/interfaces/services.interface';
import { isFinalState, markActive } from '@/stains/rules/case-transition.rule';

/**
 * Ends the idle period that began at lastActiveAt, after which the answers count as stale. The
 * timer is kept.
 */
export function confirmAnswers(
  services: Services,
  { caseId, lastActiveAt }: { caseId: string; lastActiveAt: string }
): Promise<void> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const stainCase = await cases.findCase(caseId);
    if (stainCase?.lastActiveAt !== lastActiveAt || isFinalState(stainCase.state)) {
      return;
    }
    const timer = await timers.findTimer(caseId);
    await cases.updateProgress(markActive(stainCase, services.clock.getNow()), timer);
  });
}
