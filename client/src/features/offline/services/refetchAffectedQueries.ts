import type { Query, QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { QueuedEntry } from './queuedEntry';
import { getQueryWardId, WARD_CHARTS_RESOURCE } from './wardCharts';

/** Refetches the focused screen, and the wards of `entries` so that they are current offline. */
export async function refetchAffectedQueries(
  queryClient: QueryClient,
  api: AxiosInstance,
  entries: QueuedEntry[],
): Promise<void> {
  const wardIds = new Set<unknown>(entries.map(({ visit }) => visit.ward_id));

  function isAffected(query: Query): boolean {
    return wardIds.has(getQueryWardId(query.queryKey)) || (query.isActive() && !query.isStatic());
  }

  // A request that started before the confirmation can lack the entry.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // `refetchQueries` would skip the queries of a covered screen.
  const queries = queryClient.getQueryCache().findAll({ predicate: isAffected });
  await Promise.all(
    queries.map((query) =>
      query.options.queryFn ? query.fetch() : fetchRestoredQuery(api, query),
    ),
  );
}

/** A query restored from storage has no queryFn until a screen uses it. */
async function fetchRestoredQuery(api: AxiosInstance, query: Query): Promise<void> {
  const [resource, params] = query.queryKey;
  if (resource === WARD_CHARTS_RESOURCE) {
    query.setData((await api.get(`/wards/${getQueryWardId(query.queryKey)}/charts`)).data);
  } else if (resource === 'visits') {
    query.setData({ pages: [(await api.get('/visits', { params })).data], pageParams: [0] });
  }
}
