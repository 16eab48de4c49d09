import { answerStep } from '@/stains/actions/answer-step.action';
import { useContent } from '@/stains/providers/ContentProvider';
import type { StepEvent } from '@/stains/rules/step-progress.rule';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

export function useAnswerStep() {
  const content = useContent();
  return useActionMutation(
    (services, event: { caseId: string } & StepEvent) => answerStep(services, content, event),
    [QUERY_KEYS.cases]
  );
}
