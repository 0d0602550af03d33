import { useQueuedEntries } from '@/features/offline/services/useQueuedEntries';
import { applyQueuedVitals } from '@/features/vitals/services/queuedVitals';
import { flattenPages, MAX_PAGE_SIZE, useMergedPages } from '@/shared/api/queryHooks';
import type { Schemas } from '@/shared/api/types';
import { useFacility } from '@/shared/session/FacilityContext';
import { useSession } from '@/shared/session/SessionProvider';

import { getStatusChoice, type WardListFilters } from './filters';
import { expandVisitRow } from './visitRows';
import { filterWard, type WardList } from './wardFilter';

type VisitRowPage = Schemas['PaginatedVisitRowList'];

/**
 * The active visits of one ward are fetched whole and filtered on the phone, so that every filter
 * works offline. The server filters and paginates all other lists.
 */
export function useWardList(filters: WardListFilters, now: Date) {
  const { api } = useSession();
  const rules = useFacility().vitals_rules;
  const queuedEntries = useQueuedEntries();
  const statusChoice = getStatusChoice(filters);
  const isWholeWard = !!filters.ward_id && (!statusChoice || statusChoice === 'discharge_advised');
  const params = isWholeWard
    ? { ward_id: filters.ward_id, limit: MAX_PAGE_SIZE }
    : { ...filters, status: statusChoice && filters.status };
  const query = useMergedPages(
    ['visits', params],
    async (offset) =>
      (await api.get<VisitRowPage>('/visits', { params: { ...params, offset } })).data,
    mergePages,
  );
  if (!query.data) {
    return { query, list: undefined };
  }
  const rows = query.data.rows.map((row) => applyQueuedVitals(row, queuedEntries, rules));
  return { query, list: isWholeWard ? filterWard(rows, filters, now) : { ...query.data, rows } };
}

function mergePages({ pages }: { pages: VisitRowPage[] }): WardList {
  return {
    rows: flattenPages({ pages }).map(expandVisitRow),
    totalCount: pages[0]?.total_count ?? null,
    overdueCount: pages[0]?.overdue_count ?? 0,
  };
}
