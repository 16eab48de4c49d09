import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { InfoRow } from '@/components/common/InfoRow';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TextButton } from '@/components/common/TextButton';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { CaseRow } from '@/stains/components/CaseRow';
import { QueryFallback } from '@/stains/components/QueryFallback';
import { UnreadableCaseRow } from '@/stains/components/UnreadableCaseRow';
import { useHomeCases } from '@/stains/hooks/cases/useHomeCases';
import { useDayFormatter } from '@/stains/hooks/device/useDayFormatter';
import { useOpenTab } from '@/stains/hooks/navigation/useOpenTab';
import { hasActiveTimer } from '@/stains/rules/case-timer.rule';

export function LatestCases() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isCompact = useCompactLayout();
  const formatDay = useDayFormatter();
  const { data: summaries, isError } = useHomeCases();

  if (summaries === undefined) {
    return <QueryFallback isError={isError} isIllustrated={false} />;
  }
  if (summaries.length === 0) {
    // The compact layout needs the space to show the safety line without scrolling.
    return isCompact ? null : (
      <View className="mt-1 rounded-card border border-dashed border-outline p-3">
        <InfoRow
          leading={<IconTile icon="sparkles-outline" color="muted" />}
          title={t('home.noCasesTitle')}
          subtitle={t('home.noCasesText')}
        />
      </View>
    );
  }
  return (
    <View className="-mt-2">
      <SectionHeading
        title={t('home.latestCases')}
        trailing={<TextButton label={t('home.seeAll')} onPress={() => openTab('History')} />}
      />
      <View className="gap-2.5">
        {summaries.map(summary =>
          summary.state === 'unreadable' ? (
            <UnreadableCaseRow key={summary.id} caseId={summary.id} />
          ) : (
            <CaseRow
              key={summary.id}
              summary={summary}
              dayLabel={formatDay(new Date(summary.createdAt), 'shortDay')}
              routeName={hasActiveTimer(summary) ? 'CaseFlow' : 'CaseDetail'}
            />
          )
        )}
      </View>
    </View>
  );
}
