import { MutationCache, QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // With 'always', a request made offline fails at once and is never replayed later.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 5000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    // A write, or a conflict that refuses it, makes all cached data stale. Only the focused screen
    // refetches at once; the others refetch when they regain focus.
    mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  });
  return queryClient;
}
