import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { useResumeCheck } from '@/stains/hooks/cases/useResumeCheck';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenCasePage } from '@/stains/hooks/navigation/useOpenCasePage';
import { isFinalState } from '@/stains/rules/case-transition.rule';

interface ContinueFooterProps extends CaseWithTimer {
  /** The page stays open when this resolves to false. */
  onBeforeLeave: () => Promise<boolean>;
}

export function ContinueFooter({ stainCase, timer, onBeforeLeave }: ContinueFooterProps) {
  const { t } = useTranslation();
  const startMutation = useStartGuide();
  const resumeCheck = useResumeCheck(stainCase, timer);
  const { id: caseId, state } = stainCase;
  const openCase = useOpenCasePage('CaseFlow', caseId);

  async function continueCase() {
    if (!(await onBeforeLeave())) {
      return;
    }
    if (state === 'paused' && resumeCheck === null) {
      startMutation.mutate(caseId, { onSuccess: openCase });
    } else {
      openCase();
    }
  }

  return (
    <ActionFooter>
      {startMutation.isError && <SaveErrorNotice />}
      {isFinalState(state) ? (
        <ActionButton variant="outline" label={t('caseDetail.advice')} onPress={continueCase} />
      ) : (
        <ActionButton
          icon="play"
          label={t(state === 'triage' ? 'triage.submit' : 'caseDetail.resume')}
          onPress={continueCase}
        />
      )}
    </ActionFooter>
  );
}
