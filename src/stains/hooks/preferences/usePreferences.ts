import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function usePreferences() {
  const { preferences } = useServices().repositories;
  return useQuery({
    queryKey: QUERY_KEYS.preferences,
    queryFn: () => preferences.getPreferences(),
    // Without a cached copy, a page would first render the units of the region.
    gcTime: Infinity,
  });
}
