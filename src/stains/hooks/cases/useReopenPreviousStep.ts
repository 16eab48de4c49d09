import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useReopenPreviousStep() {
  return useActionMutation(reopenPreviousStep, [QUERY_KEYS.cases]);
}
