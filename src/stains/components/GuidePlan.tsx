import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overline } from '@/components/common/Overline';
import { Panel } from '@/components/common/Panel';
import { StepMarker } from '@/components/common/StepMarker';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { insertNoBreakSpaces, joinPhrases } from '@/helpers/text.helper';
import { useLanguage } from '@/i18n/useLanguage';
import type { Guide } from '@/stains/interfaces/guide.interface';
import { buildPlan, type MinuteRange, type PlanStage } from '@/stains/rules/guide-plan.rule';
import { formatDuration } from '@/stains/rules/labels.rule';
import { getProductId } from '@/stains/rules/product-agents.rule';

function formatRange(t: TFunction, { minimum, maximum }: MinuteRange): string {
  const to = formatDuration(t, maximum);
  if (minimum === maximum) {
    return to;
  }
  return t('plan.range', { from: maximum % 60 > 0 ? minimum : formatDuration(t, minimum), to });
}

function PlanRow({ stage, stageNumber }: { stage: PlanStage; stageNumber: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCompact = useCompactLayout();
  const { mainSteps, hasSpotTest, isOptional, duration } = stage;
  const title = joinPhrases(mainSteps.map(step => step.title[language]));
  const productNames = mainSteps
    .flatMap(step => step.cleaningAgent ?? [])
    .map(agent => t(`agents.${getProductId(agent)}`))
    .filter(name => !title.toLowerCase().includes(name.toLowerCase()));
  const details = hasSpotTest ? [...productNames, t('plan.testFirst')] : productNames;
  return (
    <View className="flex-row gap-3">
      <StepMarker stepNumber={stageNumber} status={isOptional ? 'upcoming' : 'current'} />
      <View className="flex-1 pt-0.5">
        <View className={isCompact ? '' : 'flex-row items-baseline justify-between gap-2'}>
          <AppText weight="semibold" className="shrink">
            {title}
          </AppText>
          {duration !== null && (
            <AppText className="shrink-0" size="secondary" color="muted">
              {insertNoBreakSpaces(formatRange(t, duration))}
            </AppText>
          )}
        </View>
        {details.length > 0 && (
          <AppText size="secondary" color="muted">
            {joinPhrases(details)}
          </AppText>
        )}
        {isOptional && (
          <AppText size="secondary" weight="medium" color="info">
            {t('guide.optionalSupplies')}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** A card with the stages of guide and their durations. */
export function GuidePlan({ guide }: { guide: Guide }) {
  const { t } = useTranslation();
  return (
    <Panel className="gap-3 p-4">
      <Overline text={t('plan.title')} />
      {buildPlan(guide.steps).map((stage, index) => (
        <PlanRow key={stage.mainSteps[0].id} stage={stage} stageNumber={index + 1} />
      ))}
    </Panel>
  );
}
