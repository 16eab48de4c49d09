import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ErrorNotice } from '@/components/common/Notice';
import { useCompactLayout } from '@/components/hooks/useCompactLayout';
import { LateReminderNotice } from '@/stains/components/LateReminderNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import { useSystemSettings } from '@/stains/hooks/device/useSystemSettings';
import type { ReminderProblem } from '@/stains/hooks/timers/useReminderSwitch';
import { NoticeLink } from './NoticeLink';

interface ReminderNoticeProps {
  problem: ReminderProblem | null;
  onDismiss: () => void;
}

/** A notice with a button covers the step, so it can be closed, and is one row when compact. */
export function ReminderNotice({ problem, onDismiss }: ReminderNoticeProps) {
  const { t } = useTranslation();
  const isCompact = useCompactLayout();
  const { openAppSettings, openAlarmSettings } = useSystemSettings();
  const closeButton = (
    <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
  );
  switch (problem) {
    case 'denied':
      return isCompact ? (
        <NoticeLink
          tone="danger"
          text={t('reminder.shortDenied')}
          accessibilityHint={t('common.openSettings')}
          trailing={closeButton}
          onPress={openAppSettings}
        />
      ) : (
        <ErrorNotice text={t('reminder.denied')}>
          <View className="flex-row items-center">
            <View className="flex-1">
              <SystemSettingsButton />
            </View>
            {closeButton}
          </View>
        </ErrorNotice>
      );
    case 'failed':
      return <ErrorNotice text={t('reminder.failed')} />;
    case 'may_be_late':
      return isCompact ? (
        <NoticeLink
          tone="info"
          text={t('reminder.shortMayBeLate')}
          accessibilityHint={t('common.openSettings')}
          trailing={closeButton}
          onPress={openAlarmSettings}
        />
      ) : (
        <LateReminderNotice trailing={closeButton} />
      );
    case null:
      return null;
  }
}
