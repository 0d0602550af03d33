import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { WARD_CHARTS_RESOURCE } from '@/features/offline/services/wardCharts';
import { getVisitKey } from '@/features/visits/services/visit';
import type { Schemas } from '@/shared/api/types';

import type { Change } from './LiveChannel';

/** The prefixes of the query keys that a change makes stale. */
export function listChangedKeys(
  queryClient: QueryClient,
  { resources, visit_id, ward_id }: Change,
): QueryKey[] {
  const keys = resources.flatMap((resource) =>
    resource === 'visits' ? listWardKeys(resource, ward_id) : [[resource]],
  );
  if (resources.includes('beds')) {
    // An admission or a move adds a patient whom the ward's cached charts do not hold yet.
    keys.push(...listWardKeys(WARD_CHARTS_RESOURCE, ward_id), ['patients']);
  }
  if (visit_id) {
    keys.push(getVisitKey(visit_id), ...listWardChartKeys(queryClient, visit_id));
  }
  return keys;
}

/** Matches the queries of `resource` that are filtered by `wardId` or by no ward. */
function listWardKeys(resource: string, wardId: string | null): QueryKey[] {
  return wardId ? [wardId, undefined].map((id) => [resource, { ward_id: id }]) : [[resource]];
}

function listWardChartKeys(queryClient: QueryClient, visitId: string): QueryKey[] {
  return queryClient
    .getQueriesData<Schemas['WardCharts']>({ queryKey: [WARD_CHARTS_RESOURCE] })
    .filter(([, wardCharts]) => wardCharts?.results.some(({ visit }) => visit.id === visitId))
    .map(([queryKey]) => queryKey);
}
