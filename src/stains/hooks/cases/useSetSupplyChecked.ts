import { setSupplyChecked } from '@/stains/actions/set-supply-checked.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSetSupplyChecked() {
  return useActionMutation(setSupplyChecked, [QUERY_KEYS.cases]);
}
