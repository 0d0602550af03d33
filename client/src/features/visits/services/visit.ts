import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { applyQueuedVitals } from '@/features/vitals/services/queuedVitals';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

/** Every query about one visit starts with this key, so one live event refreshes them all. */
export function getVisitKey(visitId: string, ...parts: unknown[]) {
  return ['visit', visitId, ...parts];
}

/** The chart header, with the vitals that wait in the sync queue counted in. */
export function useVisit(visitId: string) {
  const queuedEntries = useQueuedEntries(visitId);
  const rules = useFacility().vitals_rules;
  return useApiQuery<Schemas['Visit']>({
    queryKey: getVisitKey(visitId),
    url: `/visits/${visitId}`,
    select: (visit) => applyQueuedVitals(visit, queuedEntries, rules),
  });
}
