import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useScrollControl } from '@/components/hooks/useScrollControl';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { useLanguage } from '@/i18n/useLanguage';
import { AlternativeNotice } from '@/stains/components/AlternativeNotice';
import { CareLabelHint } from '@/stains/components/CareLabelHint';
import { CaseHeader } from '@/stains/components/CaseHeader';
import { ExposureQuestion } from '@/stains/components/ExposureQuestion';
import { FavouriteButton } from '@/stains/components/FavouriteButton';
import { PastSteps } from '@/stains/components/PastSteps';
import { StepRow } from '@/stains/components/StepRow';
import { WarningNotices } from '@/stains/components/WarningNotices';
import { useScreenWakeLock } from '@/stains/hooks/device/useScreenWakeLock';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { StainEntry } from '@/stains/interfaces/stain.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { CurrentStepCard } from './ui/CurrentStepCard';
import { GuideFooter } from './ui/GuideFooter';
import { StopGuideButton } from './ui/StopGuideButton';
import { SuppliesChecklist } from './ui/SuppliesChecklist';

/** Space above the current step after scrolling. The regular one shows the previous step's row. */
const SCROLL_MARGINS = { regular: 56, compact: 10 };

interface GuidePageProps {
  stainCase: Case;
  stain: StainEntry;
  guide: Guide;
  timer: Timer | null;
  onStop: (reason: StopReason) => void;
}

export function GuidePage({ stainCase, stain, guide, timer, onStop }: GuidePageProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const scrollMargin = SCROLL_MARGINS[useCompactLayout() ? 'compact' : 'regular'];
  const { scrollRef, scrollToOffset } = useScrollControl();
  const { currentStepIndex, usesAlternative } = stainCase;
  const step = findCurrentStep(stainCase);
  const stepCount = guide.steps.length;
  const progressLabel = step
    ? t('guide.progress', { stepNumber: currentStepIndex + 1, stepCount })
    : t('guide.allStepsDone');
  useAnnouncement(step ? `${progressLabel}. ${step.title[language]}` : progressLabel);
  useScreenWakeLock();

  function scrollToStep(event: LayoutChangeEvent) {
    // The first step stays below the warnings and supplies, so that those are seen.
    scrollToOffset(currentStepIndex === 0 ? 0 : event.nativeEvent.layout.y - scrollMargin);
  }

  return (
    <>
      <CaseHeader
        stainTitles={stainCase.stainTitles}
        material={stainCase.material}
        trailing={!usesAlternative && <FavouriteButton guideId={guide.id} />}
      >
        <SegmentedProgress
          label={progressLabel}
          segmentCount={stepCount}
          currentIndex={currentStepIndex}
        />
      </CaseHeader>
      <ScreenScroll ref={scrollRef}>
        {usesAlternative && <AlternativeNotice />}
        <WarningNotices warnings={stainCase.warnings} />
        <SuppliesChecklist supplies={guide.supplies} />
        {currentStepIndex > 0 && (
          <View className="-my-2">
            <PastSteps stainCase={stainCase} guide={guide} />
          </View>
        )}
        {step && (
          <CurrentStepCard
            key={step.id}
            caseId={stainCase.id}
            step={step}
            index={currentStepIndex}
            timer={timer}
            onStop={onStop}
            onFirstLayout={scrollToStep}
          />
        )}
        <View className="-my-2">
          {guide.steps.map(
            (laterStep, index) =>
              index > currentStepIndex && (
                <StepRow key={laterStep.id} step={laterStep} index={index} status="upcoming" />
              )
          )}
        </View>
        {!usesAlternative && <CareLabelHint guide={guide} material={stainCase.material} />}
        <View>
          <ExposureQuestion onConfirm={() => onStop('human_exposure')} />
          <StopGuideButton onConfirm={() => onStop('user_stop')} />
        </View>
      </ScreenScroll>
      <GuideFooter
        stainCase={stainCase}
        guide={guide}
        blot={stain.blot}
        isTimerRunning={timer?.running ?? false}
      />
    </>
  );
}
