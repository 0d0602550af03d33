import { useQueryClient, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState, Notice, PagedList, SkeletonList } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { useIsOnline } from '@/shared/api/connectivity';

import { getVisitKey } from '../services/visit';

interface ChartEntryListProps<Entry> {
  visitId: string;
  query: UseInfiniteQueryResult<unknown>;
  /** The rows of `query`, with those that wait in the sync queue. */
  entries: Entry[];
  header: ReactElement;
  emptyState: ReactElement | null;
  renderEntry: (entry: Entry) => ReactElement;
}

/** A paginated tab of the chart. Its header and queued entries stay visible when `query` fails. */
export function ChartEntryList<Entry extends { id: string }>({
  visitId,
  query,
  entries,
  header,
  emptyState,
  renderEntry,
}: ChartEntryListProps<Entry>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  function renderFooter() {
    if (query.isPending) {
      return <SkeletonList isInline />;
    }
    if (query.isLoadingError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    if (entries.length === 0) {
      return emptyState;
    }
    return isOnline ? null : <Notice tone="neutral" message={t('offline.notices.partialChart')} />;
  }

  return (
    <PagedList
      query={query}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderEntry(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: getVisitKey(visitId) })}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
});
