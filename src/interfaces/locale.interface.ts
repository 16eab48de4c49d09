export const LANGUAGES = ['en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocalText = Record<Language, string>;

export type HourCycle = 'h12' | 'h23';

export interface LocaleSource {
  /** Returns the device locales, most preferred first. */
  getLocales(): ReadonlyArray<{ languageCode: string; countryCode: string }>;
  uses24HourClock(): boolean;
}
