import { useQueryClient, type Query, type QueryCache, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError } from '@/shared/api/errors';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Permission, Schemas } from '@/shared/api/types';
import { usePermission } from '@/shared/session/FacilityContext';

export const WARD_CHARTS_RESOURCE = 'ward_charts';

export function getWardChartsRequest(wardId: string | undefined) {
  return { queryKey: [WARD_CHARTS_RESOURCE, { ward_id: wardId }], url: `/wards/${wardId}/charts` };
}

/** Fetches a ward's charts, which serve its round, its handover and its charts when offline. */
export function useWardCharts(wardId: string | undefined) {
  const canReadChart = usePermission('read_chart');
  return useApiQuery<Schemas['WardCharts']>({
    ...getWardChartsRequest(wardId),
    enabled: canReadChart && !!wardId,
  });
}

/** Removes the cached charts of all wards once a role change has taken `read_chart` away. */
export function useWardChartEviction(permissions: readonly Permission[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (permissions && !permissions.includes('read_chart')) {
      queryClient.removeQueries({ queryKey: [WARD_CHARTS_RESOURCE] });
    }
  }, [permissions, queryClient]);
}

/** The ward to which the filters in `queryKey` confine a query, if any. */
export function getQueryWardId([, filters]: QueryKey): string | undefined {
  return (filters as { ward_id?: string } | undefined)?.ward_id;
}

/**
 * Fills a visit's queries from its ward's charts while they have no data, and when the server is
 * unreachable. Returns the function that stops it.
 */
export function enableWardChartFallback(queryCache: QueryCache): () => void {
  return queryCache.subscribe((event) => {
    const { data, error } = event.query.state;
    const isOpenedEmpty = event.type === 'observerAdded' && data === undefined;
    const hasFailed = event.type === 'updated' && event.action.type === 'error';
    if (isOpenedEmpty || (hasFailed && error instanceof ApiError && error.isTransient)) {
      fillVisitQuery(queryCache, event.query);
    }
  });
}

function fillVisitQuery(queryCache: QueryCache, query: Query): void {
  const [resource, visitId, partName, ...filters] = query.queryKey;
  if (resource !== 'visit' || filters.length > 0) {
    return;
  }
  for (const { state } of queryCache.findAll({ queryKey: [WARD_CHARTS_RESOURCE] })) {
    const wardCharts = state.data as Schemas['WardCharts'] | undefined;
    const chart = wardCharts?.results.find(({ visit }) => visit.id === visitId);
    const data = chart && getChartPart(chart, partName);
    if (data && state.dataUpdatedAt > query.state.dataUpdatedAt) {
      query.setData(data, { updatedAt: state.dataUpdatedAt, manual: true });
      // A ward chart holds only recent entries, so the query must still fetch its own.
      query.invalidate();
    }
  }
}

/** Returns the data in the shape that the query with `getVisitKey(id, partName)` holds. */
function getChartPart(chart: Schemas['WardChart'], partName: unknown): object | undefined {
  if (partName === 'vitals' || partName === 'complaints' || partName === 'notes') {
    return { pages: [{ results: chart[partName], next: null }], pageParams: [0] };
  }
  return partName === undefined ? chart.visit : undefined;
}
