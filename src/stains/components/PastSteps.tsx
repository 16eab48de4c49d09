import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { StepRow } from './StepRow';

/** The steps before currentStepIndex. Those not in completedStepIds were skipped after a check. */
export function PastSteps({ stainCase, guide }: { stainCase: Case; guide: Guide }) {
  return guide.steps
    .slice(0, stainCase.currentStepIndex)
    .map((step, index) => (
      <StepRow
        key={step.id}
        step={step}
        index={index}
        status={stainCase.completedStepIds.includes(step.id) ? 'done' : 'skipped'}
      />
    ));
}
