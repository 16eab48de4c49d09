import { deleteOldestFinalCases } from '@/stains/actions/delete-oldest-final-cases.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useDeleteOldestFinalCases(onDeleted: () => void) {
  return useActionMutation(deleteOldestFinalCases, [QUERY_KEYS.cases], onDeleted);
}
