import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';

// The default networkMode pauses queries and mutations while the device is offline.
const LOCAL_OPTIONS = { networkMode: 'always', retry: false } as const;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this process writes the database, and each mutation invalidates what it changes.
      queries: { ...LOCAL_OPTIONS, staleTime: Infinity },
      mutations: LOCAL_OPTIONS,
    },
  });
}

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
