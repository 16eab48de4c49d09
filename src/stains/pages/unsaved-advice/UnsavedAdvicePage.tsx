import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice, Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Screen } from '@/components/layout/Screen';
import { MAX_CASE_COUNT } from '@/constants/limits';
import type { RootPageProps } from '@/navigation/routes';
import { ImmediateActionView } from '@/stains/components/ImmediateActionView';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { StopView } from '@/stains/components/StopView';
import { useCaseCount } from '@/stains/hooks/cases/useCaseCount';
import { useSubmitDraft } from '@/stains/hooks/triage/useSubmitDraft';
import { useUnsavedCase } from '@/stains/hooks/triage/useUnsavedCase';
import { useContent } from '@/stains/providers/ContentProvider';
import { getStain } from '@/stains/rules/stain.rule';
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
        title={t('unsaved.belowLimitTitle')}
        text={t('unsaved.belowLimitText')}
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
export function UnsavedAdvicePage({ navigation, route }: RootPageProps<'UnsavedAdvice'>) {
  const { failure, overrides } = route.params;
  const { t } = useTranslation();
  const content = useContent();
  const draft = useTriageDraftStore(state => state.draft);
  const stainCase = useUnsavedCase(draft, overrides);
  const { data: caseCount } = useCaseCount();
  const { submitDraft, isError } = useSubmitDraft();

  function saveCase() {
    submitDraft(overrides);
  }

  function setExposure(humanExposure: boolean) {
    navigation.setParams({ overrides: { ...overrides, humanExposure } });
  }

  // The user may have deleted cases in History since the draft was refused.
  const isBelowLimit = caseCount !== undefined && caseCount < MAX_CASE_COUNT;
  const status = failure === 'limit_reached' && isBelowLimit ? 'below_limit' : failure;
  const isRepeatedFailure = isError && status === 'write_failed';
  const viewProps = {
    stainCase,
    stain: getStain(content, stainCase.stainId),
    onExposure: () => setExposure(true),
    notice: (
      <>
        {stainCase.humanExposure && (
          <TextButton
            icon="arrow-undo-outline"
            label={t('unsaved.withdrawExposure')}
            onPress={() => setExposure(false)}
          />
        )}
        {!isRepeatedFailure && <SaveStatusNotice status={status} />}
      </>
    ),
  };

  return (
    <Screen>
      {stainCase.stopReason === null ? (
        <ImmediateActionView {...viewProps} />
      ) : (
        <StopView {...viewProps} reason={stainCase.stopReason} />
      )}
      <ActionFooter>
        {isError && <SaveErrorNotice earlierFailureCount={1} />}
        {status === 'limit_reached' ? (
          <CaseLimitActions onDeleted={saveCase} />
        ) : (
          <ActionButton
            label={t(status === 'below_limit' ? 'unsaved.save' : 'unsaved.retry')}
            onPress={saveCase}
          />
        )}
      </ActionFooter>
    </Screen>
  );
}
