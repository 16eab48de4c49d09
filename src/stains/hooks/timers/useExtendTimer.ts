import { extendTimer } from '@/stains/actions/extend-timer.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useExtendTimer() {
  return useActionMutation(extendTimer, [QUERY_KEYS.cases]);
}
