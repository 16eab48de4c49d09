import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Overline } from '@/components/common/Overline';
import type { Step } from '@/stains/interfaces/guide.interface';
import { listRequiredSteps } from '@/stains/rules/guide-steps.rule';
import { StepRow } from './StepRow';

interface RemainingStepsProps {
  steps: Step[];
  /** Omitted in a preview, which lists every step as upcoming. */
  currentStepIndex?: number;
}

/** Numbers only the steps that countPlannedSteps counts, and marks the others as optional. */
export function RemainingSteps({ steps, currentStepIndex }: RemainingStepsProps) {
  const { t } = useTranslation();
  const startIndex = currentStepIndex ?? 0;
  const remainingSteps = steps.slice(startIndex);
  const requiredSteps = listRequiredSteps(remainingSteps);
  return remainingSteps.map((step, offset) =>
    requiredSteps.includes(step) ? (
      <StepRow
        key={step.id}
        step={step}
        index={startIndex + requiredSteps.indexOf(step)}
        status={startIndex + offset === currentStepIndex ? 'current' : 'upcoming'}
      />
    ) : (
      <View key={step.id} className="bg-muted-fill">
        {requiredSteps.includes(remainingSteps[offset - 1]) && (
          <View className="px-4 pt-3">
            <Overline text={t('guide.optionalSupplies')} />
          </View>
        )}
        <StepRow step={step} index={null} status="upcoming" />
      </View>
    )
  );
}
