import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { useLanguage } from '@/i18n/useLanguage';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { ExposureButton } from '@/stains/components/ExposureButton';
import { useScreenWakeLock } from '@/stains/hooks/device/useScreenWakeLock';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentTimer, findLaterSoak } from '@/stains/rules/case-timer.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { hasGuideBegun } from '@/stains/rules/guide-notices.rule';
import { countPlannedSteps } from '@/stains/rules/guide-steps.rule';
import { GetReadyView } from './ui/GetReadyView';
import { GuideMenu } from './ui/GuideMenu';
import { OutcomeView } from './ui/OutcomeView';
import { StepToolbar } from './ui/StepToolbar';
import { StepView } from './ui/StepView';

interface GuidePageProps {
  stainCase: Case;
  stain: StainEntry;
  guide: Guide;
  /** The stored timer, which may belong to another step. */
  timer: Timer | null;
  onStop: (reason: StopReason, conditionId?: string) => void;
}

export function GuidePage({ stainCase, stain, guide, timer, onStop }: GuidePageProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isGettingReady, setIsGettingReady] = useState(() => !hasGuideBegun(stainCase));
  const { currentStepIndex } = stainCase;
  const step = findCurrentStep(stainCase);
  const stepCount = countPlannedSteps(guide.steps, currentStepIndex);
  const progressLabel = step
    ? t('guide.progress', { stepNumber: currentStepIndex + 1, stepCount })
    : t('guide.allStepsDone');
  const title = step?.title[language] ?? t('outcome.question');
  useAnnouncement(isGettingReady ? t('guide.getReady') : `${progressLabel}. ${title}`);
  useScreenWakeLock();

  function renderView() {
    const menu = (
      <GuideMenu stainCase={stainCase} stain={stain} onStop={() => onStop('user_stop')} />
    );
    if (isGettingReady) {
      return (
        <GetReadyView
          stainCase={stainCase}
          guide={guide}
          menu={menu}
          onStart={() => setIsGettingReady(false)}
        />
      );
    }
    const toolbar = (
      <StepToolbar
        stainCase={stainCase}
        guide={guide}
        progressLabel={progressLabel}
        menu={menu}
        onBackFromFirstStep={() => setIsGettingReady(true)}
      />
    );
    if (step === null) {
      return <OutcomeView stainCase={stainCase} blot={stain.blot} toolbar={toolbar} />;
    }
    return (
      <StepView
        stainCase={stainCase}
        step={step}
        timer={findCurrentTimer(stainCase, timer)}
        laterSoak={findLaterSoak(stainCase, timer)}
        blot={stain.blot}
        toolbar={toolbar}
        onStop={onStop}
      />
    );
  }

  return (
    <>
      <CaseHeader
        stainTitles={stainCase.stainTitles}
        draft={stainCase.givenAnswers}
        trailing={<ExposureButton onConfirm={() => onStop('human_exposure')} />}
      >
        <SegmentedProgress
          label={isGettingReady ? t('guide.getReady') : progressLabel}
          segmentCount={stepCount}
          currentIndex={isGettingReady ? null : currentStepIndex}
        />
      </CaseHeader>
      {renderView()}
    </>
  );
}
