import { answerStep } from '@/stains/actions/answer-step.action';
import { QUERY_KEYS } from '../query-keys';
import { useContentMutation } from '../useContentMutation';

export function useAnswerStep() {
  return useContentMutation(answerStep, [QUERY_KEYS.cases]);
}
