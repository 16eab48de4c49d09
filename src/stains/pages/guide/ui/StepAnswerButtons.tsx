import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useLanguage } from '@/i18n/useLanguage';
import type { StepAnswer } from '@/stains/interfaces/case.interface';
import type { Step } from '@/stains/interfaces/guide.interface';

/** Below this width, divided by the font scale, a word may not fit half of the row. */
const MIN_TWO_COLUMN_WIDTH = 290;
/** A longer label would wrap beside its icon. */
const MAX_ICON_LABEL_LENGTH = 12;

interface StepAnswerButtonsProps {
  step: Step;
  /** The label for a step that asks no question. */
  doneLabel: string;
  /** False until the timer of step has ended. */
  isMainAction: boolean;
  onAnswer: (answer: StepAnswer) => void;
}

export function StepAnswerButtons({
  step,
  doneLabel,
  isMainAction,
  onAnswer,
}: StepAnswerButtonsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useCompactLayout();
  const size = isMainAction ? 'medium' : 'small';
  if (step.kind !== 'spot_test' && step.kind !== 'check') {
    return (
      <ActionButton
        variant={isMainAction ? 'primary' : 'plain'}
        size={size}
        label={doneLabel}
        onPress={() => onAnswer('done')}
      />
    );
  }
  const isTest = step.kind === 'spot_test';
  const showsIcons =
    isTest && !isCompact && t('guide.answers.failed').length <= MAX_ICON_LABEL_LENGTH;
  const buttons = [
    { answer: isTest ? 'failed' : 'no', variant: isTest ? 'danger' : 'outline', icon: 'close' },
    {
      answer: isTest ? 'passed' : 'yes',
      variant: isMainAction ? 'primary' : 'tonal',
      icon: 'checkmark',
    },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map(({ answer, variant, icon }) => (
        <ActionButton
          key={answer}
          // The answer that takes a branch is the rare one, so it must not look like "Next step".
          variant={step.checkLabels === null ? variant : 'outline'}
          icon={showsIcons ? icon : undefined}
          size={size}
          label={
            step.checkLabels !== null && (answer === 'yes' || answer === 'no')
              ? step.checkLabels[answer][language]
              : t(`guide.answers.${answer}`)
          }
          className={
            width / fontScale < MIN_TWO_COLUMN_WIDTH ? 'max-w-full grow' : 'min-w-[120px] flex-1'
          }
          onPress={() => onAnswer(answer)}
        />
      ))}
    </View>
  );
}
