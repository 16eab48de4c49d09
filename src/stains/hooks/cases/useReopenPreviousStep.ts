import { reopenPreviousStep } from '@/stains/actions/reopen-previous-step.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useReopenPreviousStep() {
  const content = useContent();
  return useActionMutation(
    (services, target: { caseId: string; stepId: string }) =>
      reopenPreviousStep(services, content, target),
    [QUERY_KEYS.cases]
  );
}
