import type { HourCycle, Language } from '@/interfaces/locale.interface';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const DATE_FORMATS = {
  shortDay: { day: 'numeric', month: 'short' },
  longDay: { day: 'numeric', month: 'long' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(
  date: Date,
  format: keyof typeof DATE_FORMATS,
  language: Language,
  countryCode: string | null = null
): string {
  const locale = countryCode ? `${language}-${countryCode}` : language;
  return new Intl.DateTimeFormat(locale, DATE_FORMATS[format]).format(date);
}

/** Without hourCycle, Hermes uses the default of language and ignores the device setting. */
export function formatTime(date: Date, language: Language, hourCycle: HourCycle): string {
  const options = { hour: 'numeric', minute: '2-digit', hourCycle } as const;
  return new Intl.DateTimeFormat(language, options).format(date);
}

/** Days since 1970-01-01 in the device's time zone. Equal for two times on one calendar day. */
export function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

export function getMsUntilMidnight(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}

/** Formats as m:ss, or as h:mm:ss from one hour up. */
export function formatCountdown(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor((totalSeconds % 3600) / 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
