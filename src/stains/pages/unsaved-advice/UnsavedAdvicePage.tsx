import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { MAX_CASE_COUNT } from '@/constants/limits';
import type { RootPageProps } from '@/navigation/routes';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { StopView } from '@/stains/components/StopView';
import { useCaseCounts } from '@/stains/hooks/cases/useCaseCounts';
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

/** The first action or stop advice for a draft that could not be stored. */
export function UnsavedAdvicePage({ route }: RootPageProps<'UnsavedAdvice'>) {
  const { t } = useTranslation();
  const content = useContent();
  const { draft } = useEffectiveDraft();
  const previousCaseId = useTriageDraftStore(state => state.previousCaseId);
  const { data: counts } = useCaseCounts();
  const { submitDraft, submitExposure } = useSubmitDraft();

  const answers = getDraftAnswers(draft);
  const stopReason = findInitialStopReason(evaluateTriage(content, answers), draft.humanExposure);
  // The user may have deleted cases in History since the draft was refused.
  const isBelowLimit = counts !== undefined && counts.totalCount < MAX_CASE_COUNT;
  const isAtLimit = route.params.failure === 'limit_reached' && !isBelowLimit;
  const viewProps = {
    stain: getStain(content, answers.stainId),
    onExposure: submitExposure,
    notice: (
      <ErrorNotice
        title={t('common.notSaved')}
        text={
          isAtLimit ? t('unsaved.limitText', { limit: MAX_CASE_COUNT }) : t('unsaved.failedText')
        }
      />
    ),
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
        {isAtLimit ? (
          <CaseLimitActions finalCount={counts?.finalCount ?? 0} onDeleted={submitDraft} />
        ) : (
          <ActionButton label={t('unsaved.retry')} onPress={submitDraft} />
        )}
      </ActionFooter>
    </Screen>
  );
}
