import type { Services } from '@/stains/interfaces/services.interface';
import { syncReminder } from './reminder-sync';

export type ReminderResult = 'enabled' | 'disabled' | 'denied' | 'schedule_failed';

/**
 * Asks for the permission when enabled is true, stores the setting, calls onCommit, then makes the
 * reminder match. storeSetting resolves to false when the case moved on during the prompt.
 */
export async function switchReminder(
  services: Services,
  { caseId, enabled }: { caseId: string; enabled: boolean },
  storeSetting: (isEnabled: boolean) => Promise<boolean>,
  onCommit?: () => void
): Promise<ReminderResult> {
  const isDenied = enabled && !(await services.scheduler.requestPermission());
  const isStored = await storeSetting(enabled && !isDenied);
  onCommit?.();
  const syncResult = await syncReminder(services, caseId);
  if (isDenied) {
    return 'denied';
  }
  if (syncResult !== 'synced') {
    return syncResult;
  }
  return enabled && isStored ? 'enabled' : 'disabled';
}
