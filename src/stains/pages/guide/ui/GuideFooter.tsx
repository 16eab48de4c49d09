import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useAnswerStep } from '@/stains/hooks/cases/useAnswerStep';
import { useReopenPreviousStep } from '@/stains/hooks/cases/useReopenPreviousStep';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import type { Blot } from '@/stains/interfaces/stain.interface';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { OutcomePrompt } from './OutcomePrompt';
import { PreviousStepButton } from './PreviousStepButton';
import { StepAnswerButtons } from './StepAnswerButtons';

interface GuideFooterProps {
  stainCase: Case;
  guide: Guide;
  blot: Blot;
  isTimerRunning: boolean;
}

export function GuideFooter({ stainCase, guide, blot, isTimerRunning }: GuideFooterProps) {
  const { t } = useTranslation();
  const answerMutation = useAnswerStep();
  const reopenMutation = useReopenPreviousStep();
  const { id: caseId, currentStepIndex } = stainCase;
  const step = findCurrentStep(stainCase);

  function renderError() {
    if (answerMutation.isError && answerMutation.variables.answer === 'failed') {
      return <ErrorNotice text={t('guide.failedNotSaved')} />;
    }
    const hasReopenError =
      reopenMutation.isError && reopenMutation.variables.fromStepIndex === currentStepIndex;
    return (answerMutation.isError || hasReopenError) && <SaveErrorNotice />;
  }

  return (
    <ActionFooter>
      {renderError()}
      <View className="flex-row items-end gap-2">
        {currentStepIndex > 0 && (
          <PreviousStepButton
            isTimerRunning={isTimerRunning}
            onPress={() => reopenMutation.mutate({ caseId, fromStepIndex: currentStepIndex })}
          />
        )}
        <View className="flex-1">
          {step ? (
            <StepAnswerButtons
              kind={step.kind}
              isLastStep={currentStepIndex === guide.steps.length - 1}
              onAnswer={answer =>
                answerMutation.mutate({ caseId, guideId: guide.id, stepId: step.id, answer })
              }
            />
          ) : (
            <OutcomePrompt stainCase={stainCase} blot={blot} />
          )}
        </View>
      </View>
    </ActionFooter>
  );
}
