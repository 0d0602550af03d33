import type { WardListFilters } from './filters';
import { isAbnormal, isOverdue, sortByRisk } from './risk';
import type { VisitRow } from './visitRows';

export interface WardList {
  rows: VisitRow[];
  /** Null for the list of all discharged visits. */
  totalCount: number | null;
  overdueCount: number;
}

/** `wardRows` are all active visits of one ward, in bed order. */
export function filterWard(wardRows: VisitRow[], filters: WardListFilters, now: Date): WardList {
  const matchingRows = wardRows.filter(
    (row) =>
      (!filters.doctor_id || row.primary_doctor_id === filters.doctor_id) &&
      (filters.status !== 'discharge_advised' || row.discharge_advised_at) &&
      (!filters.my_patients || row.is_my_patient) &&
      (!filters.abnormal || isAbnormal(row)),
  );
  const overdueRows = matchingRows.filter((row) => isOverdue(row, now));
  const rows = filters.vitals_overdue ? overdueRows : matchingRows;
  return {
    rows: filters.ordering === 'risk' ? sortByRisk(rows) : rows,
    totalCount: rows.length,
    overdueCount: overdueRows.length,
  };
}
