import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useSystemSettings } from '@/stains/hooks/device/useSystemSettings';

export function SystemSettingsButton() {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemSettings();
  return (
    <ActionButton
      variant="outline"
      size="small"
      label={t('common.openSettings')}
      onPress={openAppSettings}
    />
  );
}
