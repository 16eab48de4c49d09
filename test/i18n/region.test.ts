import { getRegionSettings } from '@/i18n/region';

test('countryCode comes from the first locale', () => {
  const locales = [
    { languageCode: 'en', countryCode: 'GB' },
    { languageCode: 'en', countryCode: 'US' },
  ];

  const settings = getRegionSettings({ getLocales: () => locales, uses24HourClock: () => true });

  expect(settings.countryCode).toBe('GB');
});

test('countryCode is null when the device reports no locale', () => {
  const settings = getRegionSettings({ getLocales: () => [], uses24HourClock: () => true });

  expect(settings.countryCode).toBeNull();
});
