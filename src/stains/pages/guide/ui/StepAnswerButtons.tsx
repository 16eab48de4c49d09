import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import type { StepAnswer } from '@/stains/interfaces/case.interface';
import type { StepKind } from '@/stains/interfaces/codes.interface';

const QUESTION_ANSWERS = {
  spot_test: [
    { answer: 'failed', variant: 'danger', icon: 'close' },
    { answer: 'passed', variant: 'tonal', icon: 'checkmark' },
  ],
  check: [
    { answer: 'stain_remains', variant: 'outline', icon: undefined },
    { answer: 'stain_gone', variant: 'primary', icon: undefined },
  ],
} as const;

interface StepAnswerButtonsProps {
  kind: StepKind;
  isLastStep: boolean;
  onAnswer: (answer: StepAnswer) => void;
}

export function StepAnswerButtons({ kind, isLastStep, onAnswer }: StepAnswerButtonsProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  if (kind !== 'spot_test' && kind !== 'check') {
    return (
      <ActionButton
        label={t(isLastStep ? 'guide.finish' : 'guide.next')}
        onPress={() => onAnswer('done')}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {QUESTION_ANSWERS[kind].map(({ answer, variant, icon }) => (
        <ActionButton
          key={answer}
          variant={variant}
          icon={isCompact ? undefined : icon}
          label={t(`guide.answers.${answer}`)}
          className="max-w-full grow"
          onPress={() => onAnswer(answer)}
        />
      ))}
    </View>
  );
}
