import { removePhoto } from '@/stains/actions/remove-photo.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useRemovePhoto() {
  return useActionMutation(removePhoto, [QUERY_KEYS.cases]);
}
