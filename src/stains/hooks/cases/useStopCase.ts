import { stopCase } from '@/stains/actions/stop-case.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useStopCase() {
  return useActionMutation(stopCase, [QUERY_KEYS.cases]);
}
