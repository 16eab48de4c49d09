import { restartGuide } from '@/stains/actions/restart-guide.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useRestartGuide() {
  return useContentMutation(restartGuide, [QUERY_KEYS.cases]);
}
