import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { getDeviceLanguage } from '@/i18n/language';
import { App } from '../App';
import { applyFontScale } from './font-scale';
import { parsePreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';
import { getSafeAreaInsets } from './safe-area-insets';

const options = parsePreviewOptions(window.location.search);
const services = await createPreviewServices(options);

document.documentElement.lang = getDeviceLanguage(services.locale);
applyFontScale(options.fontScale);
// A phone has its fonts before the first frame; a browser would request each on first use.
await Promise.all([...document.fonts].map(font => font.load()));

// benchmark/measures/screens.ts times the first render from this mark.
performance.mark('render-start');
createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext value={getSafeAreaInsets(window.innerHeight)}>
    <App services={services} />
  </SafeAreaInsetsContext>
);
