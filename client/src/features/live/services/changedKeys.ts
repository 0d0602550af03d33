import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { WARD_CHARTS_RESOURCE } from '@/features/offline/services/wardCharts';
import { getVisitKey } from '@/features/visits/services/visit';
import type { Schemas } from '@/shared/api/types';

import type { Change } from './LiveChannel';

/** The prefixes of the query keys that a change makes stale. */
export function listChangedKeys(
  queryClient: QueryClient,
  { resources, visit_id }: Change,
): QueryKey[] {
  const keys: QueryKey[] = resources.map((resource) => [resource]);
  if (resources.includes('beds')) {
    // An admission or a move adds a patient to a ward that the event does not name.
    keys.push([WARD_CHARTS_RESOURCE], ['patients']);
  }
  if (visit_id) {
    keys.push(getVisitKey(visit_id), ...listWardChartKeys(queryClient, visit_id));
  }
  return keys;
}

function listWardChartKeys(queryClient: QueryClient, visitId: string): QueryKey[] {
  return queryClient
    .getQueriesData<Schemas['WardCharts']>({ queryKey: [WARD_CHARTS_RESOURCE] })
    .filter(([, wardCharts]) => wardCharts?.results.some(({ visit }) => visit.id === visitId))
    .map(([queryKey]) => queryKey);
}
