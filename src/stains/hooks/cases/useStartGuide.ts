import { startGuide } from '@/stains/actions/start-guide.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useStartGuide() {
  return useContentMutation(startGuide, [QUERY_KEYS.cases]);
}
