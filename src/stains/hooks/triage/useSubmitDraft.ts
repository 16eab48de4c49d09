import { StackActions, useNavigation } from '@react-navigation/native';
import { createCase } from '@/stains/actions/create-case.action';
import { stopCase } from '@/stains/actions/stop-case.action';
import type { Content } from '@/stains/interfaces/content.interface';
import type { Services } from '@/stains/interfaces/services.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { applyCareLabel } from '@/stains/rules/effective-draft.rule';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { QUERY_KEYS } from '../query-keys';
import { useActionMutation } from '../useActionMutation';

async function saveDraft(services: Services, content: Content) {
  const { caseId, draft, careLabel, previousCaseId, replacedCaseId } =
    useTriageDraftStore.getState();
  const result = await createCase(services, content, {
    id: caseId,
    answers: getDraftAnswers(applyCareLabel(content, draft, careLabel).draft),
    humanExposure: draft.humanExposure,
    previousCaseId,
  });
  if (result === 'created' && replacedCaseId !== null) {
    // The new case is stored, so a failure here only leaves the replaced case open.
    await stopCase(services, { caseId: replacedCaseId, reason: 'user_stop' }).catch(error =>
      services.logger.logError('stopReplacedCase', error)
    );
  }
  return result;
}

/**
 * Both returned functions store the draft as a case and open it directly above the tabs. If the
 * case is not stored, the same advice opens marked "Not saved", with Triage still below it.
 */
export function useSubmitDraft() {
  const content = useContent();
  const navigation = useNavigation();
  const caseId = useTriageDraftStore(state => state.caseId);
  const updateDraft = useTriageDraftStore(state => state.updateDraft);
  const { mutate, isError } = useActionMutation(
    services => saveDraft(services, content),
    [QUERY_KEYS.cases]
  );

  function openCase() {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('CaseFlow', { caseId });
  }

  function submitDraft() {
    mutate(undefined, {
      onSuccess: result =>
        result === 'created'
          ? openCase()
          : navigation.navigate('UnsavedAdvice', { failure: result }),
      onError: () => navigation.navigate('UnsavedAdvice', { failure: 'write_failed' }),
    });
  }

  function submitExposure() {
    updateDraft({ humanExposure: true });
    submitDraft();
  }

  return { submitDraft, submitExposure, isError };
}
