import { resetTimer } from '@/stains/actions/reset-timer.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useResetTimer() {
  return useActionMutation(resetTimer, [QUERY_KEYS.cases]);
}
