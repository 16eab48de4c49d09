import { deleteCase } from '@/stains/actions/delete-case.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useDeleteCase(onDeleted: () => void) {
  return useActionMutation(deleteCase, [QUERY_KEYS.cases], onDeleted);
}
