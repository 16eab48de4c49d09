import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import type { Logger } from '@/interfaces/logger.interface';
import { useServices } from './ServicesProvider';

// The default networkMode pauses queries and mutations while the device is offline.
const LOCAL_OPTIONS = { networkMode: 'always', retry: false } as const;

function createQueryClient(logger: Logger): QueryClient {
  // A successful read can mean that the database has recovered for the other pages too.
  function refetchFailedQueries(): void {
    queryClient.invalidateQueries({
      fetchStatus: 'idle',
      predicate: query => query.state.status === 'error',
    });
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onSuccess: refetchFailedQueries,
      onError: (error, { queryKey }) => logger.logError(`query ${queryKey.join('.')}`, error),
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) =>
        logger.logError(`mutation ${meta?.actionName}`, error),
    }),
    defaultOptions: {
      // Only this process writes the database, and each mutation invalidates what it changes.
      queries: { ...LOCAL_OPTIONS, staleTime: Infinity },
      mutations: LOCAL_OPTIONS,
    },
  });
  return queryClient;
}

export function QueryProvider({ children }: PropsWithChildren) {
  const { logger } = useServices();
  const [queryClient] = useState(() => createQueryClient(logger));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
