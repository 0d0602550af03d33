import { useMemo } from 'react';

import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { getChartEntriesKey, mergeChartEntries } from '@/features/visits/services/chartEntries';
import { getVisitKey } from '@/features/visits/services/visit';
import { useApiStateChange } from '@/shared/api/mutationHooks';
import { MAX_PAGE_SIZE, useApiList, useApiPages } from '@/shared/api/queryHooks';
import type { Page, Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

import { listQueuedVitals } from './queuedVitals';
import type { VitalsEntry } from './types';

export interface HistoryEntry extends VitalsEntry {
  /** Set while the entry is only on this phone. */
  isLocal?: boolean;
  isRefused?: boolean;
}

export function useVitalsPages(visitId: string) {
  return useApiPages<VitalsEntry>({
    queryKey: getChartEntriesKey(visitId, 'vitals'),
    url: `/visits/${visitId}/vitals`,
  });
}

export function useTrendVitals(visitId: string) {
  return useApiList<VitalsEntry>({
    queryKey: getVisitKey(visitId, 'trend'),
    url: `/visits/${visitId}/vitals`,
    params: { limit: MAX_PAGE_SIZE },
  });
}

/** `storedEntries` and the visit's entries in the sync queue, newest first. */
export function useVitalsHistory(
  visit: Schemas['Visit'],
  storedEntries: VitalsEntry[] | undefined,
): HistoryEntry[] {
  const facility = useFacility();
  const queuedEntries = useQueuedEntries(visit.id);
  return useMemo(() => {
    const localEntries = listQueuedVitals(visit, queuedEntries, facility.vitals_rules).map(
      (entry): HistoryEntry => ({
        ...entry,
        visit_id: visit.id,
        author_id: facility.staff_id,
        author_name: facility.staff_name,
        created_at: entry.taken_at,
        entered_in_error_at: null,
        entered_in_error_by_name: null,
        entered_in_error_reason: '',
        isLocal: true,
        isRefused: queuedEntries.some(({ id, status }) => id === entry.id && status === 'refused'),
      }),
    );
    return mergeChartEntries<HistoryEntry>(localEntries, storedEntries, (entry) => entry.taken_at);
  }, [facility, queuedEntries, storedEntries, visit]);
}

/** Whether `entry` counts in trends and latest values. */
export function isValidEntry(entry: HistoryEntry): boolean {
  return entry.entered_in_error_at === null && !entry.isRefused;
}

export function useMarkVitalsInError({ id, visit_id }: VitalsEntry) {
  return useApiStateChange<Schemas['ReasonRequest'], VitalsEntry>({
    rowUrl: `/visits/${visit_id}/vitals/${id}`,
    action: 'mark-in-error',
    isApplied: (entry, { reason }) => entry.entered_in_error_reason === reason,
    fetchRow: async (api) => {
      const params = { limit: MAX_PAGE_SIZE };
      const { data } = await api.get<Page<VitalsEntry>>(`/visits/${visit_id}/vitals`, { params });
      return data.results.find((entry) => entry.id === id);
    },
  });
}
