import { setAwayReminder } from '@/stains/actions/set-away-reminder.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSetAwayReminder() {
  return useActionMutation(setAwayReminder, [QUERY_KEYS.cases, QUERY_KEYS.notificationStatus]);
}
