import { useMutationState } from '@tanstack/react-query';

/** Returns the error of the latest failed mutation, and its caller's consecutive failure count. */
export function useLatestFailure(): { error: Error | null; failureCount: number } {
  const mutations = useMutationState({
    select: ({ options, state: { status, error } }) => ({
      callerId: options.mutationKey?.[0],
      status,
      error,
    }),
  });
  const latestFailure = mutations.filter(({ status }) => status === 'error').at(-1);
  const statuses = mutations
    .filter(({ callerId, status }) => callerId === latestFailure?.callerId && status !== 'pending')
    .map(({ status }) => status);
  return {
    error: latestFailure?.error ?? null,
    failureCount: statuses.length - 1 - statuses.lastIndexOf('success'),
  };
}
