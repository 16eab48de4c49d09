import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { ErrorNotice } from '@/components/common/Notice';
import { Panel } from '@/components/common/Panel';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { formatDate } from '@/helpers/date.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useShareText } from '@/stains/hooks/device/useShareText';
import { useTimeFormatter } from '@/stains/hooks/device/useTimeFormatter';
import type { Case } from '@/stains/interfaces/case.interface';
import { useRegionSettings } from '@/stains/providers/RegionProvider';
import { getItemGroup } from '@/stains/rules/stop-advice.rule';
import { listSummaryRows, type SummaryRow } from '@/stains/rules/summary-labels.rule';

function SummaryLine({ label, value }: SummaryRow) {
  const isCompact = useCompactLayout();
  return (
    <View accessible className={isCompact ? '' : 'flex-row gap-4'}>
      <AppText size="secondary" color="muted">
        {label}
      </AppText>
      <AppText size="secondary" weight="semibold" className={isCompact ? '' : 'flex-1 text-right'}>
        {value}
      </AppText>
    </View>
  );
}

/** The facts for a dry cleaner or a professional cleaner. Sharing sends exactly these rows. */
export function CleanerSummary({ stainCase, isDamage }: { stainCase: Case; isDamage?: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatTime = useTimeFormatter();
  const { countryCode } = useRegionSettings();
  const shareMutation = useShareText();
  const createdAt = new Date(stainCase.createdAt);
  const title = t(`summary.titles.${isDamage ? 'damage' : getItemGroup(stainCase.item)}`);
  const rows = [
    {
      label: t('summary.date'),
      value: `${formatDate(createdAt, 'dayWithYear', language, countryCode)}, ${formatTime(
        createdAt
      )}`,
    },
    ...listSummaryRows(t, language, stainCase),
  ];

  function shareSummary() {
    shareMutation.mutate([title, ...rows.map(row => `${row.label}: ${row.value}`)].join('\n'));
  }

  return (
    <Panel className="gap-2.5 p-4">
      <AppText role="heading" weight="bold">
        {title}
      </AppText>
      {rows.map(row => (
        <SummaryLine key={row.label} {...row} />
      ))}
      <ActionButton
        variant="tonal"
        size="small"
        icon="share-outline"
        label={t('share.summary')}
        onPress={shareSummary}
        className="mt-1"
      />
      {shareMutation.isError && <ErrorNotice text={t('share.failed')} />}
    </Panel>
  );
}
