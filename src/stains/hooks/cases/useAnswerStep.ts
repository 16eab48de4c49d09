import { answerStep } from '@/stains/actions/answer-step.action';
import { useContent } from '@/stains/providers/ContentProvider';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useAnswerStep() {
  const content = useContent();
  return useActionMutation(
    (services, event: Parameters<typeof answerStep>[2]) => answerStep(services, content, event),
    [QUERY_KEYS.cases]
  );
}
