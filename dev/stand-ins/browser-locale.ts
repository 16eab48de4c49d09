import type { LocaleSource } from '@/interfaces/locale.interface';

/** A browser has no 24-hour setting, so the hour cycle is the default of the language and region. */
export function createBrowserLocale(languageTag: string, region?: string): LocaleSource {
  const locale = new Intl.Locale(languageTag, { region }).maximize();
  const { language: languageCode, region: countryCode = 'US' } = locale;
  const hourFormat = new Intl.DateTimeFormat(`${languageCode}-${countryCode}`, { hour: 'numeric' });
  return {
    getLocales: () => [{ languageCode, countryCode }],
    uses24HourClock: () => !hourFormat.resolvedOptions().hour12,
  };
}
