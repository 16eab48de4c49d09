import type { HourCycle, LocaleSource } from '@/interfaces/locale.interface';

export interface RegionSettings {
  /** ISO 3166-1 code of the first locale, or null if the device reports no locale. */
  countryCode: string | null;
  hourCycle: HourCycle;
}

export function getRegionSettings(locale: LocaleSource): RegionSettings {
  return {
    countryCode: locale.getLocales().at(0)?.countryCode ?? null,
    hourCycle: locale.uses24HourClock() ? 'h23' : 'h12',
  };
}
