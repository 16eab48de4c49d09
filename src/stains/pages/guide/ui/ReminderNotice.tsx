import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { ErrorNotice } from '@/components/common/Notice';
import { LateReminderNotice } from '@/stains/components/LateReminderNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import type { ReminderProblem } from '@/stains/hooks/timers/useReminderSwitch';

interface ReminderNoticeProps {
  problem: ReminderProblem | null;
  onDismiss: () => void;
}

/** A notice with a button can be closed, because on a small screen it covers much of the step. */
export function ReminderNotice({ problem, onDismiss }: ReminderNoticeProps) {
  const { t } = useTranslation();
  const closeButton = (
    <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
  );
  switch (problem) {
    case 'denied':
      return (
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
      return <LateReminderNotice trailing={closeButton} />;
    case null:
      return null;
  }
}
