import type { Language, LocaleSource } from '@/interfaces/locale.interface';

/** Only the first locale counts: a device set to Ukrainian, then Russian, gets English. */
export function getDeviceLanguage(locale: LocaleSource): Language {
  const languageCode = locale.getLocales().at(0)?.languageCode;
  return languageCode?.toLowerCase().startsWith('ru') ? 'ru' : 'en';
}
