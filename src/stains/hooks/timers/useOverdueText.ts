import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { insertNoBreakSpaces } from '@/helpers/text.helper';
import type { Timer } from '@/stains/interfaces/timer.interface';
import { getOverdueSeconds } from '@/stains/rules/timer.rule';
import { useClockValue } from '../device/useClockValue';

/** Rounds down to whole hours from one hour, and to whole days from two days. */
function formatElapsedTime(t: TFunction, minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) {
    return t('time.days', { count: Math.floor(hours / 24) });
  }
  return hours > 0 ? t('time.hours', { hours }) : t('time.minutes', { minutes });
}

/** Returns the advice to rinse once timer is a soak past its maximum, otherwise null. */
export function useOverdueText(timer: Timer | null): string | null {
  const { t } = useTranslation();
  const overdueMinutes = useClockValue(timer, now => {
    const overdueSeconds = timer && getOverdueSeconds(timer, now);
    return overdueSeconds === null ? null : Math.floor(overdueSeconds / 60);
  });
  if (overdueMinutes === null) {
    return null;
  }
  return overdueMinutes === 0
    ? t('timer.rinseNow')
    : insertNoBreakSpaces(t('timer.overdue', { duration: formatElapsedTime(t, overdueMinutes) }));
}
