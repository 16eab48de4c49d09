import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Panel } from '@/components/common/Panel';
import { SectionHeading } from '@/components/common/SectionHeading';
import { PastSteps } from '@/stains/components/PastSteps';
import { StepRow } from '@/stains/components/StepRow';
import type { Case } from '@/stains/interfaces/case.interface';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { listCompletedSteps } from '@/stains/rules/case-log.rule';
import { findCurrentStep } from '@/stains/rules/current-step.rule';
import { countPlannedSteps } from '@/stains/rules/guide-steps.rule';

export function ProgressSection({ stainCase, guide }: { stainCase: Case; guide: Guide }) {
  const { t } = useTranslation();
  const currentStep = findCurrentStep(stainCase);
  const completedCount = listCompletedSteps(stainCase).length;
  const plannedCount = countPlannedSteps(guide.steps, stainCase.currentStepIndex);
  return (
    <>
      <SectionHeading
        title={t('caseDetail.stepsDone')}
        trailing={
          <AppText size="secondary" weight="semibold" color="accent">
            {t('caseDetail.stepCount', { done: completedCount, total: plannedCount })}
          </AppText>
        }
      />
      {(stainCase.currentStepIndex > 0 || currentStep) && (
        <Panel className="py-1">
          <PastSteps stainCase={stainCase} guide={guide} />
          {currentStep && (
            <StepRow step={currentStep} index={stainCase.currentStepIndex} status="current" />
          )}
        </Panel>
      )}
    </>
  );
}
