import {
  continueStoppedCase,
  type ContinuationRequest,
} from '@/stains/actions/continue-stopped-case.action';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

/** onContinued runs before the refetch, after which the stopped case cannot be continued. */
export function useContinueStoppedCase(onContinued: (caseId: string) => void) {
  return useActionMutation(
    async (services, request: ContinuationRequest) => {
      const result = await continueStoppedCase(services, request);
      if (result === 'continued') {
        onContinued(request.caseId);
      }
      return result;
    },
    [QUERY_KEYS.cases],
    { actionName: 'continueStoppedCase' }
  );
}
