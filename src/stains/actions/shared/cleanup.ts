import { getReminderId } from '@/helpers/reminder-id.helper';
import type { Services } from '@/stains/interfaces/services.interface';

// Neither function rejects: reconcileStorage removes what is left at the next start.

export async function discardReminder(services: Services, caseId: string): Promise<void> {
  await services.scheduler.cancel(getReminderId(caseId)).catch(() => undefined);
}

export async function discardPhoto(services: Services, fileName: string | null): Promise<void> {
  if (fileName !== null) {
    await services.photoStorage.deletePhoto(fileName).catch(() => undefined);
  }
}
