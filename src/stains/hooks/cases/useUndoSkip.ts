import { undoSkip } from '@/stains/actions/undo-skip.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useUndoSkip() {
  return useContentMutation(undoSkip, [QUERY_KEYS.cases]);
}
