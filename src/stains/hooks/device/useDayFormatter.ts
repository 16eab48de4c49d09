import { useTranslation } from 'react-i18next';
import { formatDate, getDayNumber } from '@/helpers/date.helper';
import { useLanguage } from '@/i18n/useLanguage';
import { useRegionSettings } from '@/stains/providers/RegionProvider';
import { useTodayNumber } from './useTodayNumber';

/** From this age a day and month alone could be read as this year's. */
const YEAR_SHOWN_AFTER_DAYS = 300;

/** Returns a function that names a day as "Today", "Yesterday" or by its date. */
export function useDayFormatter(): (date: Date, format: 'shortDay' | 'longDay') => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { countryCode } = useRegionSettings();
  const todayNumber = useTodayNumber();
  return (date, format) => {
    const ageInDays = todayNumber - getDayNumber(date);
    if (ageInDays === 0) {
      return t('time.today');
    }
    if (ageInDays === 1) {
      return t('time.yesterday');
    }
    return formatDate(
      date,
      ageInDays > YEAR_SHOWN_AFTER_DAYS ? 'dayWithYear' : format,
      language,
      countryCode
    );
  };
}
