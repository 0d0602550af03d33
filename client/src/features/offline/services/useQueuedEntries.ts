import { useMemo } from 'react';

import { useFacility } from '@/shared/session/FacilityContext';

import { useSyncQueueState } from './OfflineContext';
import type { QueuedEntry } from './queuedEntry';

/**
 * The user's entries in this facility that fetched data may lack, oldest first. The server can
 * already hold one of them, so merge them with its rows by `id`.
 */
export function useQueuedEntries(visitId?: string): QueuedEntry[] {
  const { entries } = useSyncQueueState();
  const facilityId = useFacility().id;
  return useMemo(
    () =>
      entries.filter(
        (entry) => entry.facilityId === facilityId && (!visitId || entry.visit.id === visitId),
      ),
    [entries, facilityId, visitId],
  );
}
