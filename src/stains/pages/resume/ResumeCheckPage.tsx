import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import { useConfirmAnswers } from '@/stains/hooks/cases/useConfirmAnswers';
import { useRestartGuide } from '@/stains/hooks/cases/useRestartGuide';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { buildRevisedDraft } from '@/stains/rules/next-attempt.rule';
import type { ResumeCheck } from '@/stains/rules/resume.rule';

interface ResumeCheckPageProps {
  stainCase: Case;
  stain: StainEntry;
  check: ResumeCheck;
}

export function ResumeCheckPage({ stainCase, stain, check }: ResumeCheckPageProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const openTriage = useOpenTriage();
  const restartMutation = useRestartGuide();
  const startMutation = useStartGuide();
  const confirmMutation = useConfirmAnswers();
  const hasSaveError = restartMutation.isError || startMutation.isError || confirmMutation.isError;

  function continueCase() {
    if (stainCase.state === 'paused') {
      startMutation.mutate(stainCase.id);
    } else {
      confirmMutation.mutate({ caseId: stainCase.id, lastActiveAt: stainCase.lastActiveAt });
    }
  }

  function reviseAnswers() {
    openTriage({
      prefill: buildRevisedDraft(stainCase),
      previousCaseId: stainCase.id,
      replacedCaseId: stainCase.id,
    });
  }

  return (
    <>
      <CaseHeader stainTitles={stainCase.stainTitles} material={stainCase.material} />
      <ScreenScroll>
        <IllustratedMessage
          illustration={
            <FabricSwatch
              edge="pinked"
              size={isCompact ? 72 : 124}
              material={stainCase.material}
              blot={stain.blot}
            />
          }
          title={t(`resume.titles.${check}`)}
          text={t(`resume.texts.${check}`)}
        />
      </ScreenScroll>
      <ActionFooter>
        {hasSaveError && <SaveErrorNotice />}
        {check === 'guide_updated' ? (
          <ActionButton
            label={t('resume.restart')}
            onPress={() => restartMutation.mutate(stainCase.id)}
          />
        ) : (
          <>
            <ActionButton label={t('resume.answerAgain')} onPress={reviseAnswers} />
            <ActionButton variant="outline" label={t('resume.continue')} onPress={continueCase} />
          </>
        )}
      </ActionFooter>
    </>
  );
}
