import { startGuide } from '@/stains/actions/start-guide.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useStartGuide() {
  const content = useContent();
  return useActionMutation(
    (services, caseId: string) => startGuide(services, content, caseId),
    [QUERY_KEYS.cases]
  );
}
