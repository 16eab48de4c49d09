import type { UnitSystem } from '@/stains/interfaces/guide.interface';
import { useRegionSettings } from '@/stains/providers/RegionProvider';
import { getRegionUnitSystem } from '@/stains/rules/preferences.rule';
import { usePreferences } from './usePreferences';

/** Returns the choice made in Settings, or without one the system of the device's region. */
export function useUnitSystem(): UnitSystem {
  const { countryCode } = useRegionSettings();
  return usePreferences().data?.unitSystem ?? getRegionUnitSystem(countryCode);
}
