import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/stains/providers/ServicesProvider';
import { QUERY_KEYS } from '../query-keys';

export function useNotificationStatus() {
  const { notificationStatus } = useServices();
  return useQuery({
    queryKey: QUERY_KEYS.notificationStatus,
    queryFn: () => notificationStatus.getStatus(),
  });
}
