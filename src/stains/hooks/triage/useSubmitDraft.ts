import { StackActions, useNavigation } from '@react-navigation/native';
import { createCase } from '@/stains/actions/create-case.action';
import type { Services } from '@/stains/interfaces/services.interface';
import type { SubmissionOverrides } from '@/stains/interfaces/triage.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { buildCaseInput } from '@/stains/rules/draft-submission.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

/**
 * submitDraft stores the draft as a case and opens it directly above the tabs. If the case is not
 * stored, the same advice opens marked "Not saved", with Triage still below it.
 */
export function useSubmitDraft() {
  const content = useContent();
  const navigation = useNavigation();
  const caseId = useTriageDraftStore(state => state.caseId);
  const { mutate, isError } = useActionMutation(saveDraft, [QUERY_KEYS.cases]);

  function saveDraft(services: Services, overrides: SubmissionOverrides) {
    const { origin, draft } = useTriageDraftStore.getState();
    return createCase(services, content, {
      ...buildCaseInput(content, { caseId, origin, draft, overrides }),
      replacedCaseId: origin.replacedCaseId,
    });
  }

  function openCase() {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('CaseFlow', { caseId });
  }

  function submitDraft(overrides: SubmissionOverrides = {}) {
    mutate(overrides, {
      onSuccess: result =>
        result === 'created'
          ? openCase()
          : navigation.navigate('UnsavedAdvice', { failure: result, overrides }),
      onError: () => navigation.navigate('UnsavedAdvice', { failure: 'write_failed', overrides }),
    });
  }

  return { submitDraft, isError };
}
