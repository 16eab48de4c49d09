import type { LocaleSource } from '@/interfaces/locale.interface';

export interface FakeLocale extends LocaleSource {
  /** Most preferred first. */
  setLanguageCodes(...languageCodes: string[]): void;
}

/** Starts in English. */
export function createFakeLocale(): FakeLocale {
  let locales = [{ languageCode: 'en' }];
  return {
    getLocales: () => locales,
    setLanguageCodes(...languageCodes) {
      locales = languageCodes.map(languageCode => ({ languageCode }));
    },
  };
}
