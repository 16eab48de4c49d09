import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoRow } from '@/components/common/InfoRow';
import { Notice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { StatusPill } from '@/components/common/StatusPill';
import { useLanguage } from '@/i18n/useLanguage';
import { CaseStatusPill } from '@/stains/components/CaseStatusPill';
import { getAgeLabel, getFabricLabels, getTreatedLabel } from '@/stains/components/labels';
import { getStopTitle } from '@/stains/components/stop-labels';
import { FabricSwatch } from '@/stains/components/swatch/FabricSwatch';
import type { CaseWithTimer } from '@/stains/hooks/cases/useCase';
import { useOptionalStain } from '@/stains/hooks/content/useOptionalStain';
import { useDayFormatter } from '@/stains/hooks/device/useDayFormatter';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';

export function CaseOverview({ stainCase, timer }: CaseWithTimer) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDay = useDayFormatter();
  const formatTime = useTimeFormatter();
  const stain = useOptionalStain(stainCase.stainId);
  const { treatedWith, stopReason } = stainCase;
  const createdAt = new Date(stainCase.createdAt);
  const answerLabels = [
    ...getFabricLabels(t, stainCase),
    getAgeLabel(t, stainCase.fresh),
    treatedWith === null ? t('condition.notTreated') : getTreatedLabel(t, treatedWith),
    t(stainCase.heatExposed ? 'condition.heated' : 'condition.notHeated'),
  ];

  return (
    <Panel className="gap-3 p-4">
      <InfoRow
        leading={<FabricSwatch size={64} material={stainCase.material} blot={stain?.blot} />}
        title={stainCase.stainTitles[language]}
        subtitle={`${formatDay(createdAt, 'shortDay')}, ${formatTime(createdAt)}`}
        badge={<CaseStatusPill state={stainCase.state} outcome={stainCase.outcome} timer={timer} />}
      />
      <View className="flex-row flex-wrap gap-2">
        {answerLabels.map(label => (
          <StatusPill key={label} tone="muted" label={label} />
        ))}
      </View>
      {stopReason !== null && (
        <Notice tone="danger" icon="hand-left-outline" text={getStopTitle(t, stopReason, stain)} />
      )}
    </Panel>
  );
}
