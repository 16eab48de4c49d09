import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from '@/components/common/TextButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { useLanguage } from '@/i18n/useLanguage';
import { SaveErrorNotice } from '@/stains/components/SaveErrorNotice';
import { useSkipProduct } from '@/stains/hooks/cases/useSkipProduct';
import type { Case } from '@/stains/interfaces/case.interface';
import type { StopReason } from '@/stains/interfaces/codes.interface';
import type { Step } from '@/stains/interfaces/guide.interface';
import { useContent } from '@/stains/providers/ContentProvider';
import { findSkippableAgent } from '@/stains/rules/product-exclusion.rule';

interface StopAndSkipButtonsProps {
  stainCase: Case;
  step: Step;
  /** True when step is a soak past its maximum, which can only be rinsed. */
  isOverdue: boolean;
  onStop: (reason: StopReason, conditionId: string) => void;
}

/** "Skip this product" is beside the "Stop if" buttons, so that they do not push it out of view. */
export function StopAndSkipButtons({
  stainCase,
  step,
  isOverdue,
  onStop,
}: StopAndSkipButtonsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const content = useContent();
  const isCompact = useCompactLayout();
  const { mutate, isError } = useSkipProduct();
  const agent = isOverdue ? null : findSkippableAgent(content, stainCase);
  const hasStopConditions = step.stopConditions.length > 0;
  const hasColumns = !isCompact && hasStopConditions;
  return (
    <>
      {isError && <SaveErrorNotice />}
      {/* A wrapped label fills its button, so this spacer separates it from the step's lines. */}
      {hasStopConditions && <View className={`-mb-2 ${isCompact ? 'h-3' : 'max-h-3 grow'}`} />}
      <View className={hasColumns ? '-mb-2 -mt-1 flex-row gap-3' : '-my-2'}>
        <View className={hasColumns ? 'flex-1' : ''}>
          {step.stopConditions.map(({ id, text, reason }) => (
            <TextButton
              key={id}
              icon="hand-left-outline"
              color="danger"
              label={text[language]}
              onPress={() => onStop(reason, id)}
            />
          ))}
        </View>
        {agent !== null && (
          <View testID="skip-product" className={hasColumns ? 'w-[37%] self-start' : ''}>
            <TextButton
              icon="play-skip-forward-outline"
              label={t('guide.skipProduct')}
              onPress={() => mutate({ caseId: stainCase.id, agent })}
            />
          </View>
        )}
      </View>
    </>
  );
}
