import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useReopenPreviousStep() {
  return useContentMutation(reopenPreviousStep, [QUERY_KEYS.cases]);
}
