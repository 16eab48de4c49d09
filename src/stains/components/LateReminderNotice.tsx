import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useServices } from '@/stains/providers/ServicesProvider';

/** trailing is shown beside the button. */
export function LateReminderNotice({ trailing }: { trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { systemSettings, logger } = useServices();
  return (
    <Notice tone="info" icon="time-outline" text={t('reminder.mayBeLate')}>
      <View className="flex-row items-center">
        <ActionButton
          variant="outline"
          size="small"
          label={t('reminder.allowAlarms')}
          className="flex-1"
          onPress={() =>
            systemSettings
              .openAlarmSettings()
              .catch(error => logger.logError('openAlarmSettings', error))
          }
        />
        {trailing}
      </View>
    </Notice>
  );
}
