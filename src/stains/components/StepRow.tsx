import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { StepMarker } from '@/components/common/StepMarker';
import { useLanguage } from '@/i18n/useLanguage';
import type { Step } from '@/stains/interfaces/guide.interface';
import { formatDuration } from '@/stains/rules/labels.rule';
import { StepAmounts } from './StepAmounts';
import { StepLines } from './StepLines';
import { StepWarnings } from './StepWarnings';

export type StepStatus = 'done' | 'failed' | 'skipped' | 'current' | 'upcoming';

interface StepRowProps {
  step: Step;
  /** Null for an optional step, which has no number. */
  index: number | null;
  status: StepStatus;
}

/** A step's title that expands to its read-only text. */
export function StepRow({ step, index, status }: StepRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);

  function getStatusLabel(): string | null {
    if (status === 'skipped' || status === 'current') {
      return t(`guide.statuses.${status}`);
    }
    if (status === 'failed') {
      return t('guide.answers.failed');
    }
    if (status === 'done') {
      return step.requiresSpotTest ? t('guide.answers.passed') : null;
    }
    return step.timerSeconds === null ? null : formatDuration(t, step.timerSeconds / 60);
  }
  const statusLabel = getStatusLabel();

  return (
    <View className="px-4">
      <AppPressable
        role="button"
        aria-expanded={isExpanded}
        accessibilityHint={status === 'done' ? t('guide.statuses.done') : undefined}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        {index !== null && (
          <StepMarker
            stepNumber={index + 1}
            status={status === 'done' || status === 'current' ? status : 'upcoming'}
          />
        )}
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText
            weight={isExpanded || status === 'current' ? 'semibold' : 'regular'}
            className="max-w-full"
          >
            {step.title[language]}
          </AppText>
          {statusLabel !== null && (
            <AppText size="label" color={status === 'failed' ? 'danger' : 'muted'}>
              {statusLabel}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" size={16} />
      </AppPressable>
      {isExpanded && (
        <View className="gap-2 pb-3">
          <StepAmounts amounts={step.amounts} />
          <StepLines size="body" text={step.text[language]} />
          <StepWarnings step={step} />
          {step.stopConditions.map(condition => (
            <Notice
              key={condition.id}
              tone="danger"
              icon="hand-left-outline"
              text={condition.text[language]}
            />
          ))}
        </View>
      )}
    </View>
  );
}
