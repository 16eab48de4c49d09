import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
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
  menu: ReactNode;
  onBackFromFirstStep: () => void;
}

export function StepToolbar({
  stainCase,
  guide,
  progressLabel,
  menu,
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
          <AppText size="subtitle" weight="bold" color="muted" className="uppercase">
            {progressLabel}
          </AppText>
        </View>
        <AllStepsButton stainCase={stainCase} guide={guide} />
        {menu}
      </View>
      {isError && variables.stepId === previousStep?.id && (
        <View className="pb-3">
          <SaveErrorNotice />
        </View>
      )}
    </>
  );
}
