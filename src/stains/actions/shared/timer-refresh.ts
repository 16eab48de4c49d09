import type { Services } from '@/stains/interfaces/services.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { correctClockRollback } from '@/stains/rules/timer.rule';
import { discardReminder } from './cleanup';
import { scheduleReminder } from './reminder-scheduling';

/**
 * Corrects a running timer after the clock moved back and schedules its reminder again, because
 * Android drops alarms on a force stop or a revoked permission. The caller holds writeQueue.
 */
export async function refreshTimer(services: Services, storedTimer: Timer): Promise<void> {
  const now = services.clock.getNow();
  const timer = await scheduleReminder(services, correctClockRollback(storedTimer, now), now);
  if (timer === storedTimer) {
    return;
  }
  await services.repositories.timers.saveTimer(timer);
  if (timer.reminderId === null) {
    await discardReminder(services, timer.caseId);
  }
}
