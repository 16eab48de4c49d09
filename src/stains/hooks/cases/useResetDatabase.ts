import { resetDatabase } from '@/stains/actions/reset-database.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useResetDatabase() {
  return useActionMutation(resetDatabase, [
    QUERY_KEYS.cases,
    QUERY_KEYS.favourites,
    QUERY_KEYS.preferences,
  ]);
}
