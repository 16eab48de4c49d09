import type { Services } from '@/stains/interfaces/services.interface';
import { awaitAllTasks } from './shared/await-all-tasks';
import { deleteExternalData } from './shared/external-data-deletion';

/**
 * Unlike the other actions, rejects when a clean-up fails after the rows are deleted: the user
 * must not be told that everything is gone while something remains. Calling it again is safe.
 */
export async function deleteAllData(services: Services): Promise<void> {
  const { maintenance } = services.repositories;
  await services.writeQueue.enqueue(() => maintenance.deleteAllRows());
  await awaitAllTasks(services.logger, [
    deleteExternalData(services),
    maintenance.compactDatabase(),
  ]);
}
