import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { ExposureButton } from '@/stains/components/ExposureButton';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { StepLines } from '@/stains/components/StepLines';
import { useConfirmAnswers } from '@/stains/hooks/cases/useConfirmAnswers';
import { useRestartGuide } from '@/stains/hooks/cases/useRestartGuide';
import { useStartGuide } from '@/stains/hooks/cases/useStartGuide';
import { useOpenTriage } from '@/stains/hooks/navigation/useOpenTriage';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import { getRinseTechnique } from '@/stains/rules/guide-notices.rule';
import { buildRevisedOrigin } from '@/stains/rules/next-attempt.rule';
import type { ResumeCheck } from '@/stains/rules/resume.rule';

interface ResumeCheckPageProps {
  stainCase: Case;
  stain: StainEntry;
  check: ResumeCheck;
  onStop: (reason: StopReason) => void;
}

export function ResumeCheckPage({ stainCase, stain, check, onStop }: ResumeCheckPageProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const openTriage = useOpenTriage();
  const restartMutation = useRestartGuide();
  const startMutation = useStartGuide();
  const confirmMutation = useConfirmAnswers();
  const hasSaveError = restartMutation.isError || startMutation.isError || confirmMutation.isError;
  const isUpdated = check === 'guide_updated';
  const rinseTechnique = getRinseTechnique(stainCase);

  function continueCase() {
    if (stainCase.state === 'paused') {
      startMutation.mutate(stainCase.id);
    } else {
      confirmMutation.mutate({ caseId: stainCase.id, lastActiveAt: stainCase.lastActiveAt });
    }
  }

  return (
    <>
      <CaseHeader
        stainTitles={stainCase.stainTitles}
        draft={stainCase.givenAnswers}
        trailing={<ExposureButton onConfirm={() => onStop('human_exposure')} />}
      />
      <ScreenScroll>
        <AppText role="heading" size="title" weight="bold">
          {t(`resume.titles.${check}`)}
        </AppText>
        {!isCompact && (
          <IllustrationPanel
            technique={isUpdated ? rinseTechnique : 'inspect'}
            item={stainCase.item}
            material={stainCase.material}
            color={stainCase.color}
            blot={stain.blot}
            height={180}
          />
        )}
        {isUpdated && <StepLines text={t(`resume.${rinseTechnique}`)} />}
        <AppText color="muted">{t(`resume.texts.${check}`)}</AppText>
        {!isUpdated && <StepLines text={t('resume.changes')} />}
      </ScreenScroll>
      <ActionFooter>
        {hasSaveError && <SaveErrorNotice />}
        {isUpdated ? (
          <ActionButton
            label={t('resume.restart')}
            onPress={() => restartMutation.mutate(stainCase.id)}
          />
        ) : (
          <>
            <ActionButton
              label={t('resume.answerAgain')}
              onPress={() => openTriage(buildRevisedOrigin(stainCase))}
            />
            <ActionButton variant="outline" label={t('resume.continue')} onPress={continueCase} />
          </>
        )}
      </ActionFooter>
    </>
  );
}
