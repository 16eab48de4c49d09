import { setUnitSystem } from '@/stains/actions/set-unit-system.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useSetUnitSystem() {
  return useActionMutation(setUnitSystem, [QUERY_KEYS.preferences]);
}
