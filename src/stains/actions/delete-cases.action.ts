import type { Services } from '@/stains/interfaces/services.interface';
import { discardPhoto } from './shared/photo-deletion';
import { syncReminder } from './shared/reminder-sync';

/** Deletes the rows, readable or not, then their reminders and photo files. Ignores unknown ids. */
export function deleteCases(services: Services, caseIds: string[]): Promise<void> {
  return services.writeQueue.enqueue(async () => {
    const references = await services.repositories.cases.deleteCases(caseIds);
    for (const { id, photoUri } of references) {
      syncReminder(services, id);
      discardPhoto(services, photoUri);
    }
  });
}
