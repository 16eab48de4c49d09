import type * as I18nModule from '@/i18n/i18n';

// Hermes has no Intl.PluralRules, so the module is loaded without Node's.
Reflect.deleteProperty(Intl, 'PluralRules');
const { i18n } = jest.requireActual<typeof I18nModule>('@/i18n/i18n');

test.each([
  [1, '1 шаг'],
  [2, '2 шага'],
  [5, '5 шагов'],
  [11, '11 шагов'],
  [21, '21 шаг'],
])('formats count=%i in Russian as "%s"', (count, expectedText) => {
  expect(i18n.t('entry.stepCount', { count, lng: 'ru' })).toBe(expectedText);
});
