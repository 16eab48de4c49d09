import {
  setProductMissing,
  type MissingProductChange,
} from '@/stains/actions/set-product-missing.action';
import { useOptionalContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSetProductMissing() {
  const content = useOptionalContent();
  return useActionMutation(
    (services, change: MissingProductChange) => setProductMissing(services, content, change),
    [QUERY_KEYS.preferences, QUERY_KEYS.cases],
    { actionName: 'setProductMissing' }
  );
}
