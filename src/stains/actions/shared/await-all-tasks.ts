import type { Logger } from '@/interfaces/logger.interface';

/** Waits until every task has settled. Rejects with the first error and logs the others. */
export async function awaitAllTasks(logger: Logger, tasks: Array<Promise<void>>): Promise<void> {
  const results = await Promise.allSettled(tasks);
  const [firstFailure, ...otherFailures] = results.filter(result => result.status === 'rejected');
  otherFailures.forEach(({ reason }) => logger.logError('awaitAllTasks', reason));
  if (firstFailure) {
    throw firstFailure.reason;
  }
}
