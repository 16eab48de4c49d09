import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useServices } from '@/stains/providers/ServicesProvider';

export function LateReminderNotice() {
  const { t } = useTranslation();
  const { systemSettings, logger } = useServices();
  return (
    <Notice tone="info" icon="time-outline" text={t('reminder.mayBeLate')}>
      <ActionButton
        variant="outline"
        size="small"
        label={t('reminder.allowAlarms')}
        onPress={() =>
          systemSettings
            .openAlarmSettings()
            .catch(error => logger.logError('openAlarmSettings', error))
        }
      />
    </Notice>
  );
}
