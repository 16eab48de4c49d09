import { attachPhoto } from '@/stains/actions/attach-photo.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useAttachPhoto() {
  return useActionMutation(attachPhoto, [QUERY_KEYS.cases]);
}
