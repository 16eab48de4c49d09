import { useCallback, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/i18n/i18n';
import { getDeviceLanguage } from '@/i18n/language';
import { useForegroundListener } from '@/stains/hooks/device/useForegroundListener';
import { useServices } from './ServicesProvider';

/** Renders children only after the language is set, so that no frame shows another language. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const [isLanguageSet, setIsLanguageSet] = useState(false);

  const applyDeviceLanguage = useCallback(() => {
    const language = getDeviceLanguage(locale);
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
    setIsLanguageSet(true);
  }, [locale]);

  useLayoutEffect(applyDeviceLanguage, [applyDeviceLanguage]);
  // Android keeps the JavaScript runtime across a locale change and emits no event for it.
  useForegroundListener(applyDeviceLanguage);

  return <I18nextProvider i18n={i18n}>{isLanguageSet && children}</I18nextProvider>;
}
