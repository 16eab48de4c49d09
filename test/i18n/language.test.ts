import { getDeviceLanguage } from '@/i18n/language';
import { createFakeLocale } from '../fakes/fake-locale';

test.each([
  [['ru'], 'ru'],
  [['RU-by'], 'ru'],
  [['de'], 'en'],
  [['uk', 'ru'], 'en'],
  [[], 'en'],
])('maps the device languages %j to %s', (languageCodes, expectedLanguage) => {
  const locale = createFakeLocale();
  locale.setLanguageCodes(...languageCodes);

  expect(getDeviceLanguage(locale)).toBe(expectedLanguage);
});
