import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { Services } from '@/stains/interfaces/services.interface';
import { useServices } from '@/stains/providers/ServicesProvider';

/**
 * Runs action, then refetches invalidatedKeys, and stays pending until both are done. onSuccess
 * runs before the refetch, which may unmount the calling component.
 */
export function useActionMutation<Result, Variables = void>(
  action: (services: Services, variables: Variables) => Promise<Result>,
  invalidatedKeys: QueryKey[],
  onSuccess?: () => void
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => action(services, variables),
    meta: { actionName: action.name || 'anonymous' },
    onSuccess,
    onSettled: () =>
      Promise.all(invalidatedKeys.map(queryKey => queryClient.invalidateQueries({ queryKey }))),
  });
}
