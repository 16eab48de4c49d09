import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { getRetainedTimer } from '@/stains/rules/case-timer.rule';
import { preserveStaleAnswers } from '@/stains/rules/resume.rule';
import { syncReminder } from './reminder-sync';

/**
 * Stores the result of transition, then makes the reminder match it in the background. Does
 * nothing when the case is deleted or transition returns its argument. transition runs inside
 * writeQueue, so it may await only the database.
 */
export function commitTransition(
  services: Services,
  caseId: string,
  transition: (stainCase: Case, now: Date) => Case | Promise<Case>
): Promise<void> {
  const { cases, timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const storedCase = await cases.findCase(caseId);
    if (storedCase === null) {
      return;
    }
    const now = services.clock.getNow();
    const changedCase = await transition(storedCase, now);
    if (changedCase === storedCase) {
      return;
    }
    const storedTimer = await timers.findTimer(caseId);
    await cases.updateProgress(
      preserveStaleAnswers(changedCase, storedCase, storedTimer, now),
      getRetainedTimer(changedCase, storedTimer)
    );
    syncReminder(services, caseId);
  });
}
