import { recordOutcome } from '@/stains/actions/record-outcome.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useRecordOutcome() {
  return useActionMutation(recordOutcome, [QUERY_KEYS.cases]);
}
