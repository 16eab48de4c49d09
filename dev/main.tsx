import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getDeviceLanguage } from '@/i18n/language';
import { App } from '../App';
import { applyFontScale } from './font-scale';
import { parsePreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';

/** Shorter phones have a plain status bar and no home indicator. */
const MIN_NOTCHED_PHONE_HEIGHT = 680;
const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

const options = parsePreviewOptions(window.location.search);
const services = await createPreviewServices(options);
const insets =
  window.innerHeight < MIN_NOTCHED_PHONE_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;

document.documentElement.lang = getDeviceLanguage(services.locale);
applyFontScale(options.fontScale);
// A phone has its fonts before the first frame; a browser would request each on first use.
await Promise.all([...document.fonts].map(font => font.load()));

// benchmark/measures/screens.ts times the first render from this mark.
performance.mark('render-start');
createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext value={insets}>
    <App services={services} />
  </SafeAreaInsetsContext>
);
