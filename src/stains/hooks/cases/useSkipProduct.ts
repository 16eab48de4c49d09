import { skipProduct } from '@/stains/actions/skip-product.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useSkipProduct() {
  return useContentMutation(skipProduct, [QUERY_KEYS.cases]);
}
