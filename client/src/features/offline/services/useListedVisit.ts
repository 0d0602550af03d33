import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';

import { applyQueuedVitals } from '@/features/vitals/services/queuedVitals';
import { expandVisitRow, type VisitRow } from '@/features/wardList/services/visitRows';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

import { useQueuedEntries } from './useQueuedEntries';

/** The visit's row in a cached patient list. It suffices to record vitals without the chart. */
export function useListedVisit(visitId: string): VisitRow | undefined {
  const queuedEntries = useQueuedEntries(visitId);
  const rules = useFacility().vitals_rules;
  const row = findLatestRow(useQueryClient(), visitId);
  return row && applyQueuedVitals(expandVisitRow(row), queuedEntries, rules);
}

function findLatestRow(queryClient: QueryClient, visitId: string): Schemas['VisitRow'] | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['visits'], predicate: ({ state }) => state.data !== undefined })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<Schemas['PaginatedVisitRowList']>).pages)
    .flatMap(({ results }) => results)
    .find(({ id }) => id === visitId);
}
