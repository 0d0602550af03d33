import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { usePermission } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';

import { getWardChartsRequest } from './wardCharts';

const MAX_AGE_MS = 5 * 60_000;

/**
 * Caches a ward's charts for use offline: when the ward is opened, and with a refetch of its list
 * once they are MAX_AGE_MS old. They cost the server as much as ten lists, so they get no observer,
 * which would refetch them on each event and focus. Returns the function that fetches them at once.
 */
export function useWardChartPrefetch(wardId: string | undefined, listUpdatedAt: number) {
  const queryClient = useQueryClient();
  const { api } = useSession();
  const canReadChart = usePermission('read_chart');

  const prefetchCharts = useCallback(
    (maxAgeMs = 0) => {
      const { queryKey, url } = getWardChartsRequest(wardId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      // The difference is negative after the phone's clock was set back.
      if (wardId && canReadChart && Math.abs(Date.now() - updatedAt) >= maxAgeMs) {
        const queryFn = async () => (await api.get(url)).data;
        void queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0 });
      }
    },
    [api, canReadChart, queryClient, wardId],
  );

  useEffect(() => prefetchCharts(), [prefetchCharts]);
  useEffect(() => prefetchCharts(MAX_AGE_MS), [listUpdatedAt, prefetchCharts]);
  return prefetchCharts;
}
