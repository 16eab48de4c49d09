import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide, Step } from '@/stains/interfaces/guide.interface';
import { findFailedTest, listCompletedSteps } from '@/stains/rules/case-log.rule';
import { StepRow, type StepStatus } from './StepRow';

/** The steps before currentStepIndex. Only a case from database version 1 has skipped ones. */
export function PastSteps({ stainCase, guide }: { stainCase: Case; guide: Guide }) {
  const completedIds = listCompletedSteps(stainCase).map(step => step.id);

  function getStatus({ id }: Step): StepStatus {
    if (completedIds.includes(id)) {
      return 'done';
    }
    return findFailedTest(stainCase)?.stepId === id ? 'failed' : 'skipped';
  }

  return guide.steps
    .slice(0, stainCase.currentStepIndex)
    .map((step, index) => (
      <StepRow key={step.id} step={step} index={index} status={getStatus(step)} />
    ));
}
