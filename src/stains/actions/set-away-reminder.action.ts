import type { Case } from '@/stains/interfaces/case.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { applyAwayReminder, canSetAwayReminder } from '@/stains/rules/reminder.rule';
import { switchReminder, type ReminderResult } from './shared/reminder-switch';

async function findUnstartedCase(services: Services, caseId: string): Promise<Case | null> {
  const stainCase = await services.repositories.cases.findCase(caseId);
  return stainCase !== null && canSetAwayReminder(stainCase) ? stainCase : null;
}

function storeAwayReminder(
  services: Services,
  caseId: string,
  fireAt: Date | null
): Promise<boolean> {
  return services.writeQueue.enqueue(async () => {
    const storedCase = await findUnstartedCase(services, caseId);
    if (storedCase === null) {
      return false;
    }
    const changedCase = applyAwayReminder(storedCase, fireAt);
    if (changedCase !== storedCase) {
      await services.repositories.cases.updateProgress(changedCase, null);
    }
    return true;
  });
}

/**
 * A null fireAt removes the reminder. Resolves to 'disabled' without a prompt when the case is
 * deleted, started or final.
 */
export async function setAwayReminder(
  services: Services,
  { caseId, fireAt }: { caseId: string; fireAt: Date | null },
  onCommit?: () => void
): Promise<ReminderResult> {
  if ((await services.writeQueue.enqueue(() => findUnstartedCase(services, caseId))) === null) {
    return 'disabled';
  }
  return switchReminder(
    services,
    { caseId, enabled: fireAt !== null },
    isEnabled => storeAwayReminder(services, caseId, isEnabled ? fireAt : null),
    onCommit
  );
}
