import { getDeviceLanguage } from '@/i18n/language';

test.each([
  [['ru'], 'ru'],
  [['RU-by'], 'ru'],
  [['de'], 'en'],
  [['uk', 'ru'], 'en'],
  [[], 'en'],
])('maps the device languages %j to %s', (languageCodes, expectedLanguage) => {
  const getLocales = () => languageCodes.map(languageCode => ({ languageCode }));

  expect(getDeviceLanguage({ getLocales })).toBe(expectedLanguage);
});
