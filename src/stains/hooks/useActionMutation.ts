import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';
import type { Services } from '@/stains/interfaces/services.interface';
import { useServices } from '@/stains/providers/ServicesProvider';

/**
 * Runs action, then refetches invalidatedKeys, and stays pending until both are done. An action
 * that awaits a device call after its write calls onCommit, which shows the write at once.
 * onSuccess runs before the last refetch, which may unmount the calling component.
 */
export function useActionMutation<Result, Variables = void>(
  action: (services: Services, variables: Variables, onCommit: () => void) => Promise<Result>,
  invalidatedKeys: QueryKey[],
  onSuccess?: () => void
) {
  const services = useServices();
  const queryClient = useQueryClient();
  const callerId = useId();
  const refetchQueries = () =>
    Promise.all(invalidatedKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
  return useMutation({
    // useLatestFailure counts the attempts that share a key.
    mutationKey: [callerId],
    mutationFn: (variables: Variables) => action(services, variables, refetchQueries),
    meta: { actionName: action.name || 'anonymous' },
    onSuccess,
    onSettled: refetchQueries,
  });
}
