import { skipProduct, type ProductTarget } from '@/stains/actions/skip-product.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSkipProduct() {
  const content = useContent();
  return useActionMutation(
    (services, target: ProductTarget) => skipProduct(services, content, target),
    [QUERY_KEYS.cases]
  );
}
