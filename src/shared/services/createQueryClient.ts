import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { logError } from '../lib/logError';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query failed: queryKey=${query.queryHash}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('Mutation failed', error) }),
    // The default network mode would pause SQLite reads and writes while offline.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
