import type { Services } from '@/stains/interfaces/services.interface';
import { correctClockRollback } from '@/stains/rules/timer.rule';
import { syncReminder } from './shared/reminder-sync';

/** Resolves to the ids of the cases whose timer is running. */
function correctRunningTimers(services: Services): Promise<string[]> {
  const { timers } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    const runningTimers = await timers.listRunningTimers();
    for (const storedTimer of runningTimers) {
      const timer = correctClockRollback(storedTimer, services.clock.getNow());
      if (timer !== storedTimer) {
        await timers.saveTimer(timer);
      }
    }
    return runningTimers.map(({ caseId }) => caseId);
  });
}

/**
 * Corrects running timers after the clock moved back. Schedules every reminder again, because the
 * language may have changed and Android drops alarms on a force stop or a revoked permission. Call
 * on foreground.
 */
export async function refreshTimers(services: Services): Promise<void> {
  const caseIds = [
    ...(await correctRunningTimers(services)),
    ...(await services.repositories.cases.listAwayReminderCaseIds()),
  ];
  await Promise.all(caseIds.map(caseId => syncReminder(services, caseId)));
}
