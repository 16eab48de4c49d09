import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { TextButton } from '@/components/common/TextButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { ScreenScroll } from '@/components/layout/ScreenScroll';
import { useLanguage } from '@/i18n/useLanguage';
import { AlternativeNotice } from '@/stains/components/AlternativeNotice';
import { IllustrationPanel } from '@/stains/components/illustration/IllustrationPanel';
import { StepAmounts } from '@/stains/components/StepAmounts';
import { StepLines } from '@/stains/components/StepLines';
import { StepWarnings } from '@/stains/components/StepWarnings';
import { useClockValue } from '@/stains/hooks/device/useClockValue';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { isAfterFailedTest, listStepWarnings } from '@/stains/rules/guide-notices.rule';
import { getOverdueSeconds, isTimerIdle } from '@/stains/rules/timer.rule';
import { LaterSoakNotice } from './LaterSoakNotice';
import { SkipProductButton } from './SkipProductButton';
import { StepFooter } from './StepFooter';
import { StepMedia } from './StepMedia';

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
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const scrollRef = useRef<ScrollView>(null);
  const { item, material, color } = stainCase;
  const illustration = { technique: step.technique, item, material, color, blot };
  const isOverdue = useClockValue(
    timer,
    now => timer !== null && getOverdueSeconds(timer, now) !== null
  );
  // Once the product is on the fabric, the stop conditions precede the skip and so stay in view.
  const isStarted = timer !== null && !isTimerIdle(timer);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [step.id]);

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <View className="-my-4">{toolbar}</View>
        <View className="grow gap-2.5">
          {laterSoak !== null && <LaterSoakNotice timer={laterSoak} />}
          {isAfterFailedTest(stainCase) && <AlternativeNotice stainCase={stainCase} />}
          <AppText role="heading" size={isCompact ? 'instruction' : 'title'} weight="bold">
            {step.title[language]}
          </AppText>
          <StepMedia illustration={illustration} timer={timer} />
          {isOverdue ? (
            // The dose and the lines would invite a second soak.
            <IllustrationPanel {...illustration} technique="rinse" height={200} />
          ) : (
            <View testID="step-instructions" className="gap-2.5">
              <StepAmounts amounts={step.amounts} />
              <StepLines text={step.text[language]} />
              <StepWarnings step={step} caseWarnings={listStepWarnings(stainCase, step)} />
            </View>
          )}
          <View key={step.id} className="-my-2">
            {!isStarted && <SkipProductButton stainCase={stainCase} />}
            {step.stopConditions.map(({ id, text, reason }) => (
              <TextButton
                key={id}
                icon="hand-left-outline"
                color="danger"
                label={text[language]}
                onPress={() => onStop(reason, id)}
              />
            ))}
            {isStarted && !isOverdue && <SkipProductButton stainCase={stainCase} />}
          </View>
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
