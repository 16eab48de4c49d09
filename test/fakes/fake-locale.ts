import type { LocaleSource } from '@/interfaces/locale.interface';

export interface FakeLocale extends LocaleSource {
  /** Most preferred first. */
  setLanguageCodes(...languageCodes: string[]): void;
  setCountryCode(countryCode: string): void;
  setUses24HourClock(isEnabled: boolean): void;
}

/** Starts as en-US with a 12-hour clock. */
export function createFakeLocale(): FakeLocale {
  const state = { languageCodes: ['en'], countryCode: 'US', uses24HourClock: false };
  return {
    getLocales: () =>
      state.languageCodes.map(languageCode => ({ languageCode, countryCode: state.countryCode })),
    uses24HourClock: () => state.uses24HourClock,
    setLanguageCodes(...languageCodes) {
      state.languageCodes = languageCodes;
    },
    setCountryCode(countryCode) {
      state.countryCode = countryCode;
    },
    setUses24HourClock(isEnabled) {
      state.uses24HourClock = isEnabled;
    },
  };
}
