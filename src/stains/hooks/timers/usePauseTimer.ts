import { pauseTimer } from '@/stains/actions/pause-timer.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function usePauseTimer() {
  return useActionMutation(pauseTimer, [QUERY_KEYS.cases]);
}
