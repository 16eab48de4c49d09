import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { syncReminder } from './reminder-sync';

/**
 * Stores the result of transition. Every transition leaves the current step, so the timer and its
 * reminder are removed. Does nothing when the case is deleted or transition returns its argument.
 */
export function commitTransition(
  services: Services,
  caseId: string,
  transition: (stainCase: Case, now: Date) => Case
): Promise<void> {
  const { cases } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const storedCase = await cases.findCase(caseId);
    if (storedCase === null) {
      return;
    }
    const changedCase = transition(storedCase, services.clock.getNow());
    if (changedCase === storedCase) {
      return;
    }
    await cases.updateProgress(changedCase, null);
    syncReminder(services, caseId);
  });
}
