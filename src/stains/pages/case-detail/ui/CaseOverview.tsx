import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '@/components/common/InfoRow';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { StatusPill } from '@/components/common/StatusPill';
import { useLanguage } from '@/i18n/useLanguage';
import { CaseStatusPill } from '@/stains/components/CaseStatusPill';
import { FailedTestNotice } from '@/stains/components/FailedTestNotice';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { useOptionalStain } from '@/stains/hooks/content/useOptionalStain';
import { useDayFormatter } from '@/stains/hooks/device/useDayFormatter';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import { findCurrentTimer } from '@/stains/rules/case-timer.rule';
import { listGivenConditionLabels, listGivenFabricLabels } from '@/stains/rules/labels.rule';
import { getStopTopic } from '@/stains/rules/stop-advice.rule';

export function CaseOverview({ stainCase, timer }: CaseWithTimer) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDay = useDayFormatter();
  const formatTime = useTimeFormatter();
  const stain = useOptionalStain(stainCase.stainId);
  const { item, material, color, givenAnswers, attemptNumber, stopReason } = stainCase;
  const createdAt = new Date(stainCase.createdAt);
  const answerLabels = [
    ...listGivenFabricLabels(t, givenAnswers),
    ...listGivenConditionLabels(t, givenAnswers),
  ];

  return (
    <Panel className="gap-3 p-4">
      <InfoRow
        leading={
          <FabricSwatch
            size={64}
            item={item}
            material={material}
            color={color}
            blot={stain?.blot}
          />
        }
        title={stainCase.stainTitles[language]}
        subtitle={`${formatDay(createdAt, 'shortDay')}, ${formatTime(createdAt)}`}
        badge={
          <CaseStatusPill
            state={stainCase.state}
            outcome={stainCase.outcome}
            timer={findCurrentTimer(stainCase, timer)}
          />
        }
      />
      {answerLabels.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {attemptNumber > 1 && (
            <StatusPill
              tone="accent"
              icon="repeat"
              label={t('caseDetail.attempt', { attemptNumber })}
            />
          )}
          {answerLabels.map(label => (
            <StatusPill key={label} tone="muted" label={label} />
          ))}
        </View>
      )}
      {stopReason !== null && (
        <Notice
          tone="danger"
          icon="hand-left-outline"
          text={t(`stop.titles.${getStopTopic(stain, stopReason, givenAnswers)}`)}
        />
      )}
      <FailedTestNotice stainCase={stainCase} />
    </Panel>
  );
}
