import { differenceInHours } from 'date-fns/differenceInHours';

import { getVisitKey } from '@/features/visits/services/visit';
import { EMPTY_MEASUREMENTS } from '@/features/vitals/services/queuedVitals';
import { getMostSevereFlag } from '@/features/vitals/services/scoring';
import { useApiQuery } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';

export type VisitRow = ReturnType<typeof expandVisitRow>;

const EMPTY_LATEST_VITALS = {
  ...EMPTY_MEASUREMENTS,
  older_value_times: {},
  news2_score: null,
  news2_risk: null,
  previous_news2_score: null,
};

/** Restores what the server omits from a row, so that it fits the functions of a chart header. */
export function expandVisitRow({ pending_transfer, open_ot_case, ...row }: Schemas['VisitRow']) {
  const countedFrom = row.last_vitals_at ?? row.admitted_at;
  return {
    needs_doctor: false,
    discharge_advised_at: null,
    discharge_type: null,
    last_vitals_at: null,
    vitals_due_at: null,
    ...row,
    vitals_interval_hours: differenceInHours(row.vitals_due_at ?? countedFrom, countedFrom),
    latest_vitals: row.latest_vitals && expandLatestVitals(row.latest_vitals, countedFrom),
    pending_transfers: pending_transfer ? [pending_transfer] : [],
    open_ot_cases: open_ot_case ? [open_ot_case] : [],
  };
}

function expandLatestVitals(
  vitals: Schemas['RowVitals'],
  takenAt: string,
): Schemas['LatestVitals'] {
  return {
    ...EMPTY_LATEST_VITALS,
    taken_at: takenAt,
    news2_taken_at: vitals.news2_risk ? takenAt : null,
    flag: getMostSevereFlag(vitals.flags),
    ...vitals,
  };
}

/** The row of an active visit, else null. Unlike `useVisit`, it is not audited as a chart read. */
export function useVisitRow(visitId: string) {
  return useApiQuery<Schemas['PaginatedVisitRowList'], VisitRow | null>({
    queryKey: getVisitKey(visitId, 'row'),
    url: '/visits',
    params: { visit_id: visitId },
    select: ({ results: [row] }) => (row ? expandVisitRow(row) : null),
    staleTime: 0,
  });
}
