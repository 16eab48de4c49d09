import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useRunningTimers() {
  const { timers } = useServices().repositories;
  return useQuery({
    queryKey: QUERY_KEYS.runningTimers,
    queryFn: () => timers.listRunningTimers(),
  });
}
