import { confirmAnswers } from '@/stains/actions/confirm-answers.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useConfirmAnswers() {
  return useActionMutation(confirmAnswers, [QUERY_KEYS.cases]);
}
