import { useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SectionHeading } from '@/components/common/SectionHeading';
import { StepMarker } from '@/components/common/StepMarker';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { SlideIn } from '@/components/ui/SlideIn';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { StepWarnings } from '@/stains/components/StepWarnings';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { StepTimer } from './StepTimer';

interface CurrentStepCardProps {
  caseId: string;
  step: Step;
  index: number;
  timer: Timer | null;
  onStop: (reason: StopReason) => void;
  /** Not called again when expanding another row moves the card. */
  onFirstLayout: (event: LayoutChangeEvent) => void;
}

export function CurrentStepCard({
  caseId,
  step,
  index,
  timer,
  onStop,
  onFirstLayout,
}: CurrentStepCardProps) {
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const hasLayoutRef = useRef(false);

  function handleLayout(event: LayoutChangeEvent) {
    if (!hasLayoutRef.current) {
      hasLayoutRef.current = true;
      onFirstLayout(event);
    }
  }

  return (
    <View onLayout={handleLayout}>
      <SlideIn distance={16}>
        <View className="gap-3 rounded-card border-2 border-primary bg-surface p-3.5">
          <SectionHeading
            leading={<StepMarker stepNumber={index + 1} status="current" />}
            title={step.title[language]}
          />
          <AppText size={isCompact ? 'body' : 'section'}>
            {insertNoBreakSpaces(step.text[language])}
          </AppText>
          <StepWarnings step={step} />
          {step.timerSeconds !== null && (
            <StepTimer
              target={{ caseId, stepId: step.id }}
              durationSeconds={step.timerSeconds}
              timer={timer}
            />
          )}
          {step.stopConditions.map(({ id, text, reason }) => (
            <ActionButton
              key={id}
              variant="danger"
              size="small"
              icon="hand-left-outline"
              label={text[language]}
              onPress={() => onStop(reason)}
            />
          ))}
        </View>
      </SlideIn>
    </View>
  );
}
