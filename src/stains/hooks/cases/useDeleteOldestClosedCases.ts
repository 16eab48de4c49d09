import { deleteOldestClosedCases } from '@/stains/actions/delete-oldest-closed-cases.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useDeleteOldestClosedCases(onDeleted: () => void) {
  return useActionMutation(deleteOldestClosedCases, [QUERY_KEYS.cases], onDeleted);
}
