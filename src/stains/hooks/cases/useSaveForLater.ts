import { saveForLater, type SaveForLaterRequest } from '@/stains/actions/save-for-later.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSaveForLater() {
  const content = useContent();
  return useActionMutation(
    (services, request: SaveForLaterRequest, onCommit) =>
      saveForLater(services, content, request, onCommit),
    [QUERY_KEYS.cases, QUERY_KEYS.notificationStatus]
  );
}
