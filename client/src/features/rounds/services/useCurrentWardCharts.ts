import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { useWardCharts } from '@/features/offline/services/wardCharts';
import { applyQueuedVitals } from '@/features/vitals/services/queuedVitals';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';

export type VisitWithNotes = Schemas['Visit'] & Pick<Schemas['WardChart'], 'notes'>;

/** The visits of the route's ward in bed order, with the vitals in the sync queue counted in. */
export function useCurrentWardCharts() {
  const { wardId } = useLocalSearchParams<{ wardId: string }>();
  const { data: wardCharts, error, refetch } = useWardCharts(wardId);
  const queuedEntries = useQueuedEntries();
  const rules = useFacility().vitals_rules;
  const data = useMemo(
    () =>
      wardCharts?.results.map(({ visit, notes }): VisitWithNotes => ({
        ...applyQueuedVitals(visit, queuedEntries, rules),
        notes,
      })),
    [queuedEntries, rules, wardCharts],
  );
  return { wardName: wardCharts?.ward_name, data, error, refetch };
}
