import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { Notice } from '@/components/common/Notice';
import { useSystemSettings } from '@/stains/hooks/device/useSystemSettings';

/** trailing is shown beside the button. */
export function LateReminderNotice({ trailing }: { trailing?: ReactNode }) {
  const { t } = useTranslation();
  const { openAlarmSettings } = useSystemSettings();
  return (
    <Notice tone="info" icon="time-outline" text={t('reminder.mayBeLate')}>
      <View className="flex-row items-center">
        <ActionButton
          variant="outline"
          size="small"
          label={t('reminder.allowAlarms')}
          className="flex-1"
          onPress={openAlarmSettings}
        />
        {trailing}
      </View>
    </Notice>
  );
}
