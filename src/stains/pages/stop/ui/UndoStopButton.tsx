import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ErrorNotice } from '@/components/common/Notice';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useContinueStoppedCase } from '@/stains/hooks/cases/useContinueStoppedCase';
import { useServices } from '@/stains/providers/ServicesProvider';

/** A stopped case is final, so the guide continues in a linked case that replaces this page. */
export function UndoStopButton({ stoppedCaseId }: { stoppedCaseId: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  // One id for the page, so that a repeated press creates one case.
  const [caseId] = useState(() => services.generateId());
  const {
    mutate,
    data: result,
    isError,
  } = useContinueStoppedCase(() =>
    navigation.dispatch(StackActions.replace('CaseFlow', { caseId }))
  );
  return (
    <>
      {isError && <SaveErrorNotice />}
      {result === 'limit_reached' && <ErrorNotice text={t('caseDetail.limitReached')} />}
      <ActionButton
        variant="plain"
        size="small"
        icon="arrow-undo-outline"
        label={t('stop.undo')}
        onPress={() => mutate({ stoppedCaseId, caseId })}
      />
    </>
  );
}
