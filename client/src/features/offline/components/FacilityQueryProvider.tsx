import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { createQueryClient } from '@/shared/api/queryClient';

import { useOfflineContext } from '../services/OfflineContext';
import {
  PERSISTED_RESOURCES,
  PersistedCache,
  shouldPersistQuery,
} from '../services/PersistedCache';
import { enableWardChartFallback } from '../services/wardCharts';

/** Holds and persists the cache of the user and facility that `cacheId` names. */
export function FacilityQueryProvider({
  cacheId,
  children,
}: PropsWithChildren<{ cacheId: string }>) {
  const { storageCipher } = useOfflineContext();
  const [queryClient] = useState(createFacilityQueryClient);
  const [persistedCache] = useState(() => new PersistedCache(storageCipher, cacheId));

  useEffect(() => persistedCache.enableWrites(), [persistedCache]);
  useEffect(() => enableWardChartFallback(queryClient.getQueryCache()), [queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: persistedCache.persister,
        // Another release can expect other response shapes.
        buster: Constants.expoConfig?.version,
        dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

function createFacilityQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  for (const resource of PERSISTED_RESOURCES) {
    // Garbage collection would remove an unused query from storage too.
    queryClient.setQueryDefaults([resource], { gcTime: Infinity });
  }
  return queryClient;
}
