import type { Services } from '@/stains/interfaces/services.interface';
import { deleteExternalData } from './shared/external-data-deletion';

/**
 * The equivalent of deleteAllData for a database that cannot be opened, migrated or read. Rejects
 * if anything remains. Calling it again is safe.
 */
export async function resetDatabase(services: Services): Promise<void> {
  await services.writeQueue.enqueue(() => services.repositories.maintenance.deleteDatabase());
  await deleteExternalData(services);
}
