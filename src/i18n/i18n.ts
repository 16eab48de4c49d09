// Hermes has no Intl.PluralRules. Without this polyfill i18next knows only the one/other forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { ru } from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, ru: { translation: ru } },
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});
