import { useState } from 'react';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { useNotificationStatus } from '../device/useNotificationStatus';
import { useSetReminder } from './useSetReminder';

export type ReminderProblem = 'denied' | 'failed' | 'may_be_late';

/** failedOnStart is true when starting or extending timer could not schedule its reminder. */
export function useReminderSwitch(
  { caseId, stepId, reminderEnabled }: Timer,
  failedOnStart: boolean
) {
  const { data: status } = useNotificationStatus();
  const { mutate, data: result, isError } = useSetReminder();
  const [isDismissed, setIsDismissed] = useState(false);
  // reminderEnabled stays true when the permission is revoked in the system settings.
  const isRevoked = reminderEnabled && status?.permission === 'denied';
  const isEnabled = reminderEnabled && !isRevoked;

  function findProblem(): ReminderProblem | null {
    if (isRevoked || (result === 'denied' && status?.permission !== 'granted')) {
      return 'denied';
    }
    if (isError || result === 'schedule_failed' || (failedOnStart && !isEnabled)) {
      return 'failed';
    }
    return result === 'enabled' && status?.exactAlarmsAllowed === false ? 'may_be_late' : null;
  }

  function toggleReminder() {
    setIsDismissed(false);
    mutate({ caseId, stepId, enabled: !isEnabled });
  }

  return {
    isEnabled,
    problem: isDismissed ? null : findProblem(),
    toggleReminder,
    dismissProblem: () => setIsDismissed(true),
  };
}
