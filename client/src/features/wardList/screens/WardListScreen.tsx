import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PagedList, QueryContent, SkeletonList } from '@/components/ui';
import { useWards } from '@/features/beds/services/wards';
import { useWardChartPrefetch } from '@/features/offline/services/useWardChartPrefetch';
import { TabScreen } from '@/features/shell/components/TabScreen';
import type { Schemas } from '@/shared/api/types';
import { useServerNow } from '@/shared/serverClock';
import { usePermission } from '@/shared/session/FacilityContext';

import { EmptyWardList } from '../components/EmptyWardList';
import { FilterBar } from '../components/FilterBar';
import { ListSummary } from '../components/ListSummary';
import { VisitCard } from '../components/VisitCard';
import { WardActions } from '../components/WardActions';
import { hasClearableFilter, type WardListFilters } from '../services/filters';
import { useWardList } from '../services/useWardList';
import { useWardListFilters } from '../services/useWardListFilters';

export function WardListScreen() {
  const { t } = useTranslation();
  const wardsQuery = useWards();
  const wards = wardsQuery.data?.filter(({ active }) => active) ?? [];
  const { filters, updateFilters } = useWardListFilters(wards);
  return (
    <TabScreen title={t('wardList.title')}>
      <QueryContent query={wardsQuery}>
        {() =>
          filters ? (
            <FilteredList wards={wards} filters={filters} onChange={updateFilters} />
          ) : (
            <SkeletonList />
          )
        }
      </QueryContent>
    </TabScreen>
  );
}

interface FilteredListProps {
  wards: Schemas['Ward'][];
  filters: WardListFilters;
  onChange: (changes: WardListFilters) => void;
}

function FilteredList({ wards, filters, onChange }: FilteredListProps) {
  const queryClient = useQueryClient();
  const canReadChart = usePermission('read_chart');
  const now = useServerNow();
  const { query, list } = useWardList(filters, now);
  const prefetchCharts = useWardChartPrefetch(filters.ward_id, query.dataUpdatedAt);

  function refreshScreen() {
    prefetchCharts();
    return queryClient.invalidateQueries();
  }

  return (
    <>
      <FilterBar
        wards={wards}
        filters={filters}
        overdueCount={list?.overdueCount ?? 0}
        onChange={onChange}
      />
      <QueryContent query={{ data: list, error: query.error, refetch: query.refetch }}>
        {({ rows, totalCount }) => (
          <PagedList
            query={query}
            // A change of filter or order scrolls to the top.
            key={hashKey([filters])}
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <VisitCard visit={item} now={now} hasWardName={!filters.ward_id} />
            )}
            ListHeaderComponent={
              <>
                {canReadChart && rows.some(({ status }) => status === 'active') && (
                  <WardActions wards={wards} wardId={filters.ward_id} />
                )}
                {(rows.length > 0 || hasClearableFilter(filters)) && (
                  <ListSummary totalCount={totalCount} filters={filters} onChange={onChange} />
                )}
              </>
            }
            ListEmptyComponent={<EmptyWardList filters={filters} onChange={onChange} />}
            onRefresh={refreshScreen}
          />
        )}
      </QueryContent>
    </>
  );
}
