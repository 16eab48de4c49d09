import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { InfoRow } from '@/components/common/InfoRow';
import { Panel } from '@/components/common/Panel';
import { MAX_CASE_COUNT } from '@/constants/limits';
import { LateReminderNotice } from '@/stains/components/LateReminderNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import { useCaseCount } from '@/stains/hooks/cases/useCaseCount';
import { useNotificationStatus } from '@/stains/hooks/device/useNotificationStatus';

export function DeviceStatusPanel() {
  const { t } = useTranslation();
  const { data: status } = useNotificationStatus();
  const { data: caseCount, isError: isStorageError } = useCaseCount();
  const caseCountLabel =
    caseCount === undefined
      ? undefined
      : t('settings.caseCount', { count: caseCount, limit: MAX_CASE_COUNT });
  return (
    <Panel className="gap-3 p-4">
      <InfoRow
        leading={<IconTile icon="notifications-outline" />}
        title={t('settings.reminders')}
        subtitle={status && t(`settings.permission.${status.permission}`)}
      />
      {status?.permission === 'denied' && <SystemSettingsButton />}
      {status?.permission === 'granted' && !status.exactAlarmsAllowed && <LateReminderNotice />}
      <InfoRow
        leading={<IconTile icon="language-outline" />}
        title={t('settings.language')}
        subtitle={t('settings.languageValue')}
      />
      <InfoRow
        leading={<IconTile icon="lock-closed-outline" />}
        title={t('settings.data')}
        subtitle={isStorageError ? t('settings.dataUnreadable') : caseCountLabel}
      />
      <AppText size="label" color="muted">
        {t('settings.noBackup')}
      </AppText>
    </Panel>
  );
}
