import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useOverdueText } from '@/stains/hooks/timers/useOverdueText';
import type { Timer } from '@/stains/interfaces/timer.interface';

/** timer is the result of findLaterSoak. */
export function LaterSoakNotice({ timer }: { timer: Timer }) {
  const { t } = useTranslation();
  const overdueText = useOverdueText(timer);
  return (
    <Notice
      tone={overdueText === null ? 'warning' : 'danger'}
      icon="water-outline"
      title={t('timer.stillSoaking')}
      text={overdueText ?? t('timer.returnToSoak')}
    />
  );
}
