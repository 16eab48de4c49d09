import type { CaseReference } from '@/stains/interfaces/repository.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { discardPhoto, discardReminder } from './cleanup';

/** Deletes the rows, then their reminders and photo files. The caller holds writeQueue. */
export async function deleteStoredCases(
  services: Services,
  references: CaseReference[]
): Promise<void> {
  await services.repositories.cases.deleteCases(references.map(({ id }) => id));
  for (const { id, photoUri } of references) {
    await discardReminder(services, id);
    await discardPhoto(services, photoUri);
  }
}
