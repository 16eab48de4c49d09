import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { TimerTarget } from '@/stains/actions/shared/timer-change';
import { LateReminderNotice } from '@/stains/components/LateReminderNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import { useNotificationStatus } from '@/stains/hooks/device/useNotificationStatus';
import { useSetReminder } from '@/stains/hooks/timers/useSetReminder';

interface ReminderSwitchProps {
  target: TimerTarget;
  isEnabled: boolean;
  /** True when starting the timer could not schedule its reminder. */
  failedOnStart: boolean;
}

export function ReminderSwitch({ target, isEnabled, failedOnStart }: ReminderSwitchProps) {
  const { t } = useTranslation();
  const { data: notificationStatus } = useNotificationStatus();
  const { mutate, data: result, isError } = useSetReminder();
  const isDenied = result === 'denied' && notificationStatus?.permission !== 'granted';
  const hasFailed = isError || result === 'schedule_failed' || (failedOnStart && !isEnabled);

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('reminder.toggle')}
        value={isEnabled}
        onChange={enabled => mutate({ ...target, enabled })}
      />
      {isDenied && (
        <ErrorNotice text={t('reminder.denied')}>
          <SystemSettingsButton />
        </ErrorNotice>
      )}
      {hasFailed && !isDenied && <ErrorNotice text={t('reminder.failed')} />}
      {isEnabled && notificationStatus?.exactAlarmsAllowed === false && <LateReminderNotice />}
    </>
  );
}
