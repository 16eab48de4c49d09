import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '@/components/common/Notice';
import { LateReminderNotice } from '@/stains/components/LateReminderNotice';
import { SystemSettingsButton } from '@/stains/components/SystemSettingsButton';
import type { ReminderProblem } from '@/stains/hooks/timers/useReminderSwitch';

export function ReminderNotice({ problem }: { problem: ReminderProblem | null }) {
  const { t } = useTranslation();
  switch (problem) {
    case 'denied':
      return (
        <ErrorNotice text={t('reminder.denied')}>
          <SystemSettingsButton />
        </ErrorNotice>
      );
    case 'failed':
      return <ErrorNotice text={t('reminder.failed')} />;
    case 'may_be_late':
      return <LateReminderNotice />;
    case null:
      return null;
  }
}
