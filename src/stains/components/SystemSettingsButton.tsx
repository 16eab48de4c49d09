import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useServices } from '@/stains/providers/ServicesProvider';

export function SystemSettingsButton() {
  const { t } = useTranslation();
  const { systemSettings, logger } = useServices();
  return (
    <ActionButton
      variant="outline"
      size="small"
      label={t('common.openSettings')}
      onPress={() =>
        systemSettings.openAppSettings().catch(error => logger.logError('openAppSettings', error))
      }
    />
  );
}
