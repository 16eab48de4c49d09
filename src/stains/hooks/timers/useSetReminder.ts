import { setReminder } from '@/stains/actions/set-reminder.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSetReminder() {
  return useActionMutation(setReminder, [QUERY_KEYS.cases, QUERY_KEYS.notificationStatus]);
}
