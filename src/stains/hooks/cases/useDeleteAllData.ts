import { deleteAllData } from '@/stains/actions/delete-all-data.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useDeleteAllData() {
  return useActionMutation(deleteAllData, [
    QUERY_KEYS.cases,
    QUERY_KEYS.favourites,
    QUERY_KEYS.preferences,
  ]);
}
