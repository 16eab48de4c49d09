import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import { ActionFooter } from '@/components/layout/ActionFooter';
import { Snackbar } from '@/components/ui/Snackbar';
import { lowercaseFirst } from '@/helpers/text.helper';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useAnswerStep } from '@/stains/hooks/cases/useAnswerStep';
import { useUndoSkip } from '@/stains/hooks/cases/useUndoSkip';
import { useTimerStatus } from '@/stains/hooks/timers/useTimerStatus';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { findJustSkippedAgent } from '@/stains/rules/guide-notices.rule';
import { StepAnswerButtons } from './StepAnswerButtons';
import { TimerControls } from './TimerControls';

interface StepFooterProps {
  stainCase: Case;
  step: Step;
  /** Null when step is not timed. */
  timer: Timer | null;
  /** True when step is a soak past its maximum. */
  isOverdue: boolean;
}

export function StepFooter({ stainCase, step, timer, isOverdue }: StepFooterProps) {
  const { t } = useTranslation();
  const answerMutation = useAnswerStep();
  const undoMutation = useUndoSkip();
  const timerStatus = useTimerStatus(timer);
  const caseId = stainCase.id;
  const skippedAgent = findJustSkippedAgent(stainCase);

  function renderError() {
    if (answerMutation.isError && answerMutation.variables.answer === 'failed') {
      return <ErrorNotice text={t('guide.failedNotSaved')} />;
    }
    return (answerMutation.isError || undoMutation.isError) && <SaveErrorNotice />;
  }

  function getDoneLabel(): string {
    const nextStep = stainCase.guide?.steps.at(stainCase.currentStepIndex + 1);
    if (nextStep === undefined) {
      return t('guide.finish');
    }
    return t(isOverdue && nextStep.kind === 'rinse' ? 'guide.goToRinse' : 'guide.next');
  }

  const answerButtons = (
    <StepAnswerButtons
      step={step}
      doneLabel={getDoneLabel()}
      isMainAction={timer === null || timerStatus === 'ready'}
      onAnswer={answer => answerMutation.mutate({ caseId, stepId: step.id, answer })}
    />
  );

  return (
    <ActionFooter>
      {renderError()}
      {skippedAgent !== null && (
        <Snackbar
          text={t('guide.productSkipped', { product: lowercaseFirst(t(`agents.${skippedAgent}`)) })}
          actionLabel={t('guide.undo')}
          onActionPress={() => undoMutation.mutate({ caseId, agent: skippedAgent })}
        />
      )}
      {timer === null ? (
        answerButtons
      ) : (
        <TimerControls timer={timer} status={timerStatus} answerButtons={answerButtons} />
      )}
    </ActionFooter>
  );
}
