import { startTimer } from '@/stains/actions/start-timer.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useStartTimer() {
  return useActionMutation(startTimer, [QUERY_KEYS.cases]);
}
