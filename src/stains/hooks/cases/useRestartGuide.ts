import { restartGuide } from '@/stains/actions/restart-guide.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useRestartGuide() {
  const content = useContent();
  return useActionMutation(
    (services, caseId: string) => restartGuide(services, content, caseId),
    [QUERY_KEYS.cases]
  );
}
