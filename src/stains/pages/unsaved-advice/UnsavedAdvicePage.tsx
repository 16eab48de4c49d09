import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { MAX_CASE_COUNT } from '@/constants/limits';
import type { RootPageProps } from '@/navigation/routes';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { StopView } from '@/stains/components/StopView';
import { useCaseCount } from '@/stains/hooks/cases/useCaseCount';
import { useEffectiveDraft } from '@/stains/hooks/triage/useEffectiveDraft';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import { useContent } from '@/stains/providers/ContentProvider';
import { findInitialStopReason } from '@/stains/rules/new-case.rule';
import { getStain } from '@/stains/rules/stain.rule';
import { getStopAction } from '@/stains/rules/stop-advice.rule';
import { getDraftAnswers } from '@/stains/rules/triage-draft.rule';
import { evaluateTriage } from '@/stains/rules/triage.rule';
import { useTriageDraftStore } from '@/stains/store/triage-draft.store';
import { CaseLimitActions } from './ui/CaseLimitActions';

function SaveStatusNotice({
  status,
}: {
  status: 'limit_reached' | 'below_limit' | 'write_failed';
}) {
  const { t } = useTranslation();
  if (status === 'below_limit') {
    return (
      <Notice
        tone="info"
        icon="save-outline"
        title={t('unsaved.roomTitle')}
        text={t('unsaved.roomText')}
      />
    );
  }
  const text =
    status === 'limit_reached'
      ? t('unsaved.limitText', { limit: MAX_CASE_COUNT })
      : t('unsaved.failedText');
  return <ErrorNotice title={t('common.notSaved')} text={text} />;
}

/** The first action or stop advice for a draft that could not be stored. */
export function UnsavedAdvicePage({ route }: RootPageProps<'UnsavedAdvice'>) {
  const { t } = useTranslation();
  const content = useContent();
  const { draft } = useEffectiveDraft();
  const previousCaseId = useTriageDraftStore(state => state.previousCaseId);
  const { data: caseCount } = useCaseCount();
  const { submitDraft, submitExposure, isError } = useSubmitDraft();

  const answers = getDraftAnswers(draft);
  const stopReason = findInitialStopReason(evaluateTriage(content, answers), draft.humanExposure);
  // The user may have deleted cases in History since the draft was refused.
  const isBelowLimit = caseCount !== undefined && caseCount < MAX_CASE_COUNT;
  const { failure } = route.params;
  const status = failure === 'limit_reached' && isBelowLimit ? 'below_limit' : failure;
  const viewProps = {
    stain: getStain(content, answers.stainId),
    onExposure: submitExposure,
    notice: <SaveStatusNotice status={status} />,
  };

  return (
    <Screen>
      {stopReason === null ? (
        <ImmediateActionView {...viewProps} answers={answers} />
      ) : (
        <StopView
          {...viewProps}
          attempt={{ ...answers, usedAgents: [], previousCaseId }}
          reason={stopReason}
          action={getStopAction(stopReason, null)}
        />
      )}
      <ActionFooter>
        {isError && <SaveErrorNotice earlierFailureCount={1} />}
        {status === 'limit_reached' ? (
          <CaseLimitActions onDeleted={submitDraft} />
        ) : (
          <ActionButton
            label={t(status === 'below_limit' ? 'unsaved.save' : 'unsaved.retry')}
            onPress={submitDraft}
          />
        )}
      </ActionFooter>
    </Screen>
  );
}
