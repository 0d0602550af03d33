import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/constants/theme';
import { spacing } from '@/constants/tokens';

import { ErrorState } from './ErrorState';

interface NextPageFooterProps {
  query: {
    error: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    fetchNextPage: () => unknown;
  };
}

/** Ends a paginated list: a spinner while the next page loads, and Retry if it cannot. */
export function NextPageFooter({ query }: NextPageFooterProps) {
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
  if (query.hasNextPage && query.error) {
    return <ErrorState error={query.error} onRetry={query.fetchNextPage} />;
  }
  return null;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
});
