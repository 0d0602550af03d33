import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

import { ErrorState } from './ErrorState';
import { ScreenList } from './ScreenBody';

interface QueryProps {
  query: UseInfiniteQueryResult<unknown>;
}

/** A ScreenList that loads the pages of `query`. `ListFooterComponent` follows the last page. */
export function PagedList<Item>({
  query,
  ListFooterComponent,
  ...listProps
}: ComponentProps<typeof ScreenList<Item>> & QueryProps) {
  async function loadNextPage() {
    if (query.isRefetching) {
      // This call only waits for the refetch. Cancelling it would leave the earlier pages stale.
      await query.refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <ScreenList
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && !query.isError && loadNextPage()}
      ListFooterComponent={
        query.hasNextPage ? <NextPageFooter query={query} /> : ListFooterComponent
      }
      {...listProps}
    />
  );
}

/** A spinner while the next page loads, and Retry if it cannot. */
function NextPageFooter({ query }: QueryProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.focus}
        style={styles.spinner}
      />
    );
  }
  return query.error && <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
