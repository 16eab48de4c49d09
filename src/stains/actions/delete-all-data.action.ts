import type { Services } from '@/stains/interfaces/services.interface';
import { deleteExternalData } from './shared/external-data-deletion';
import { settleTasks } from './shared/settle-tasks';

/**
 * Unlike the other actions, rejects when a clean-up fails after the rows are deleted: the user
 * must not be told that everything is gone while something remains. Calling it again is safe.
 */
export function deleteAllData(services: Services): Promise<void> {
  const { maintenance } = services.repositories;
  return services.writeQueue.enqueue(async () => {
    await maintenance.deleteAllRows();
    await settleTasks([deleteExternalData(services), maintenance.compactDatabase()]);
  });
}
