import type { ProductTarget } from '@/stains/actions/skip-product.action';
import { undoSkip } from '@/stains/actions/undo-skip.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useUndoSkip() {
  const content = useContent();
  return useActionMutation(
    (services, target: ProductTarget) => undoSkip(services, content, target),
    [QUERY_KEYS.cases]
  );
}
