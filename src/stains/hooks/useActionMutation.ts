import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';
import type { Services } from '@/stains/interfaces/services.interface';
import { useServices } from '@/stains/providers/ServicesProvider';

interface ActionMutationOptions {
  /** Names the action in the error log. Required when action is an anonymous function. */
  actionName?: string;
  /** Runs before the last refetch, which may unmount the calling component. */
  onSuccess?: () => void;
}

/**
 * Runs action, then refetches invalidatedKeys, and stays pending until both are done. An action
 * that awaits a device call after its write calls onCommit, which shows the write at once.
 */
export function useActionMutation<Result, Variables = void>(
  action: (services: Services, variables: Variables, onCommit: () => void) => Promise<Result>,
  invalidatedKeys: QueryKey[],
  { actionName = action.name, onSuccess }: ActionMutationOptions = {}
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
    meta: { actionName },
    onSuccess,
    onSettled: refetchQueries,
  });
}
