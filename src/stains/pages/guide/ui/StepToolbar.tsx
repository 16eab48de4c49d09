import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Overline } from '@/components/common/Overline';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useReopenPreviousStep } from '@/stains/hooks/cases/useReopenPreviousStep';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { findReopenableStep } from '@/stains/rules/step-progress.rule';
import { AllStepsButton } from './AllStepsButton';

interface StepToolbarProps {
  stainCase: Case;
  guide: Guide;
  progressLabel: string;
  onBackFromFirstStep: () => void;
}

export function StepToolbar({
  stainCase,
  guide,
  progressLabel,
  onBackFromFirstStep,
}: StepToolbarProps) {
  const { t } = useTranslation();
  const { mutate, isError, variables } = useReopenPreviousStep();
  const previousStep = findReopenableStep(stainCase);
  const canGoBack = previousStep !== null || stainCase.currentStepIndex === 0;

  function goBack() {
    if (previousStep === null) {
      onBackFromFirstStep();
    } else {
      mutate({ caseId: stainCase.id, stepId: previousStep.id });
    }
  }

  return (
    <>
      <View className="flex-row items-center">
        {canGoBack && (
          <View className="-ml-3">
            <IconButton
              variant="plain"
              icon="arrow-undo-outline"
              label={t('guide.previous')}
              onPress={goBack}
            />
          </View>
        )}
        <View className="flex-1 pr-2">
          <Overline text={progressLabel} />
        </View>
        <AllStepsButton stainCase={stainCase} guide={guide} />
      </View>
      {isError && variables.stepId === previousStep?.id && (
        <View className="pb-3">
          <SaveErrorNotice />
        </View>
      )}
    </>
  );
}
