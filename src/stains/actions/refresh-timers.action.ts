import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './shared/await-all-tasks';
import { refreshTimer } from './shared/timer-refresh';

/** Call when the app enters the foreground. Idempotent. */
export function refreshTimers(services: Services): Promise<void> {
  return services.writeQueue.enqueue(async () => {
    const timers = await services.repositories.timers.listRunningTimers();
    await awaitAllTasks(timers.map(timer => refreshTimer(services, timer)));
  });
}
