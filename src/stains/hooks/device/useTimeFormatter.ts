import { formatTime } from '@/helpers/date.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useRegionSettings } from '@/stains/providers/RegionProvider';

/** Returns a function that formats a time of day according to the device's 24-hour setting. */
export function useTimeFormatter(): (date: Date) => string {
  const language = useLanguage();
  const { hourCycle } = useRegionSettings();
  return date => formatTime(date, language, hourCycle);
}
