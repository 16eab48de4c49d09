import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import { AlternativeNotice } from '@/stains/components/AlternativeNotice';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import { StepAmounts } from '@/stains/components/StepAmounts';
import { StepLines } from '@/stains/components/StepLines';
import { StepWarnings } from '@/stains/components/StepWarnings';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import { useTimerStatus } from '@/stains/hooks/timers/useTimerStatus';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isAfterFailedTest, listStepWarnings } from '@/stains/rules/guide-notices.rule';
import { getOverdueSeconds } from '@/stains/rules/timer.rule';
import { LaterSoakNotice } from './LaterSoakNotice';
import { StepFooter } from './StepFooter';
import { StepMedia } from './StepMedia';
import { StopAndSkipButtons } from './StopAndSkipButtons';

interface StepViewProps {
  stainCase: Case;
  step: Step;
  /** Null when step is not timed. */
  timer: Timer | null;
  laterSoak: Timer | null;
  blot: Blot;
  toolbar: ReactNode;
  onStop: (reason: StopReason, conditionId: string) => void;
}

export function StepView({
  stainCase,
  step,
  timer,
  laterSoak,
  blot,
  toolbar,
  onStop,
}: StepViewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const scrollRef = useRef<ScrollView>(null);
  const { item, material, color } = stainCase;
  const illustration = { technique: step.technique, item, material, color, blot };
  const isOverdue = useClockValue(
    timer,
    now => timer !== null && getOverdueSeconds(timer, now) !== null
  );
  const hasTimerEnded = useTimerStatus(timer) === 'ready';
  // The text of a plain water soak also says what to do after it.
  const isSoakCheck = hasTimerEnded && step.maxTimerSeconds !== null && step.cleaningAgent !== null;
  // After a question, the answer decides which step follows.
  const isQuestion = step.kind === 'spot_test' || step.kind === 'check';
  const nextStep = isQuestion
    ? undefined
    : stainCase.guide?.steps.at(stainCase.currentStepIndex + 1);
  // In the compact layout, a reason to skip the product would otherwise need scrolling.
  const showsWarningsFirst = isCompact && step.cleaningAgent !== null && step.warnings.length > 0;
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step.id]);

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <View className="-my-4">{toolbar}</View>
        <View className="grow gap-2">
          {laterSoak !== null && <LaterSoakNotice timer={laterSoak} />}
          {isAfterFailedTest(stainCase) && <AlternativeNotice stainCase={stainCase} />}
          <AppText role="heading" size={isCompact ? 'instruction' : 'title'} weight="bold">
            {step.title[language]}
          </AppText>
          <StepMedia
            key={`media-${step.id}`}
            illustration={illustration}
            timer={timer}
            nextStepTitle={nextStep?.title[language]}
          />
          {isOverdue ? (
            // The dose and the lines would invite a second soak.
            <IllustrationPanel {...illustration} technique="rinse" height={200} />
          ) : (
            <View
              testID="step-instructions"
              className={`gap-2 ${showsWarningsFirst ? 'flex-col-reverse' : 'flex-col'}`}
            >
              {!isSoakCheck && <StepAmounts amounts={step.amounts} />}
              <StepLines text={isSoakCheck ? t('timer.soakCheck') : step.text[language]} />
              <StepWarnings step={step} caseWarnings={listStepWarnings(stainCase, step)} />
            </View>
          )}
          <StopAndSkipButtons
            key={step.id}
            stainCase={stainCase}
            step={step}
            isOverdue={isOverdue}
            onStop={onStop}
          />
        </View>
      </ScreenScroll>
      <View testID="step-footer">
        <StepFooter
          key={step.id}
          stainCase={stainCase}
          step={step}
          timer={timer}
          isOverdue={isOverdue}
        />
      </View>
    </>
  );
}
