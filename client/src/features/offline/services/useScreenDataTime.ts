import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { convertToServerTime } from '@/shared/serverClock';

// These are fetched once for many screens, so their age says nothing about the focused one.
const REFERENCE_RESOURCES: unknown[] = ['facility', 'wards', 'staff'];

/** When the oldest data on the focused screen was fetched, by the server's clock. */
export function useScreenDataTime(): Date {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );
  return convertToServerTime(useSyncExternalStore(subscribe, () => getDataTimeMs(queryCache)));
}

function getDataTimeMs(queryCache: QueryCache): number {
  const queries = queryCache.findAll({ predicate: ({ state }) => state.data !== undefined });
  const lastFetchTimeMs = Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt));
  const screenQueries = queries.filter(
    (query) => query.isActive() && !REFERENCE_RESOURCES.includes(query.queryKey[0]),
  );
  return Math.min(lastFetchTimeMs, ...screenQueries.map(({ state }) => state.dataUpdatedAt));
}
