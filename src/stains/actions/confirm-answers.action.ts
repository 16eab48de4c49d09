import type { Services } from '@/stains/interfaces/services.interface';
import { isFinalState, markActive } from '@/stains/rules/case-transition.rule';

/** Restarts the idle period after which the answers count as stale. The timer is kept. */
export function confirmAnswers(services: Services, caseId: string): Promise<void> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const stainCase = await cases.findCase(caseId);
    if (stainCase === null || isFinalState(stainCase.state)) {
      return;
    }
    const timer = await timers.findTimer(caseId);
    await cases.updateProgress(markActive(stainCase, services.clock.getNow()), timer);
  });
}
