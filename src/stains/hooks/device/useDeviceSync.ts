import { useEffect } from 'react';
import { reconcileStorage } from '@/stains/actions/reconcile-storage.action';
import { refreshTimers } from '@/stains/actions/refresh-timers.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';
import { useForegroundListener } from './useForegroundListener';

/**
 * Reconciles reminders and photo files with the database at start, and re-reads timers and the
 * notification permission on foreground. A failure is not shown; the next start repeats the work.
 */
export function useDeviceSync(): void {
  const { mutate: runReconciliation } = useActionMutation(reconcileStorage, [QUERY_KEYS.cases]);
  const { mutate: runRefresh } = useActionMutation(refreshTimers, [
    QUERY_KEYS.cases,
    QUERY_KEYS.notificationStatus,
  ]);
  useEffect(() => runReconciliation(), [runReconciliation]);
  useForegroundListener(runRefresh);
}
