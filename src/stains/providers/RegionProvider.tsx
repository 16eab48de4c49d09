import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { shallow } from 'zustand/shallow';
import { getRegionSettings, type RegionSettings } from '@/i18n/region';
import { useForegroundListener } from '@/stains/hooks/device/useForegroundListener';
import { useServices } from './ServicesProvider';

const RegionContext = createContext<RegionSettings>({ countryCode: null, hourCycle: 'h23' });

/** Reads the settings on mount and on each return to the foreground: they emit no change event. */
export function RegionProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const [settings, setSettings] = useState(() => getRegionSettings(locale));

  const refreshSettings = useCallback(() => {
    const latestSettings = getRegionSettings(locale);
    setSettings(previous => (shallow(previous, latestSettings) ? previous : latestSettings));
  }, [locale]);
  useForegroundListener(refreshSettings);

  return <RegionContext value={settings}>{children}</RegionContext>;
}

export function useRegionSettings(): RegionSettings {
  return useContext(RegionContext);
}
