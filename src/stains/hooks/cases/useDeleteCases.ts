import { deleteCases } from '@/stains/actions/delete-cases.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useDeleteCases(onDeleted: () => void) {
  return useActionMutation(deleteCases, [QUERY_KEYS.cases], { onSuccess: onDeleted });
}
