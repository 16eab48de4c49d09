import { saveForLater } from '@/stains/actions/save-for-later.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useSaveForLater() {
  return useContentMutation(saveForLater, [QUERY_KEYS.cases, QUERY_KEYS.notificationStatus]);
}
