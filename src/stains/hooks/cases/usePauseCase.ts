import { pauseCase } from '@/stains/actions/pause-case.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function usePauseCase() {
  return useActionMutation(pauseCase, [QUERY_KEYS.cases]);
}
