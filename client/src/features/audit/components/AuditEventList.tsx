import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, EmptyState, PagedList, QueryContent } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { formatDate } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';

import { useAuditEvents, type AuditEvent, type AuditFilters } from '../services/auditEvents';
import { AuditEventCard } from './AuditEventCard';

interface AuditEventListProps {
  filters: AuditFilters;
  onClearFilters: () => void;
}

export function AuditEventList({ filters, onClearFilters }: AuditEventListProps) {
  const { t } = useTranslation();
  const today = formatDate(useServerNow());
  const query = useAuditEvents(filters);

  function renderEvent(event: AuditEvent, previousEvent: AuditEvent | undefined) {
    const date = formatDate(event.created_at);
    const isFirstOfDate = !previousEvent || formatDate(previousEvent.created_at) !== date;
    return (
      <>
        {isFirstOfDate && (
          <AppText role="heading" variant="label" color="textSecondary" style={styles.date}>
            {date === today ? t('audit.today') : date}
          </AppText>
        )}
        <AuditEventCard event={event} />
      </>
    );
  }

  function renderList(events: AuditEvent[]) {
    return (
      <PagedList
        query={query}
        data={events}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderEvent(item, events[index - 1])}
        // Without filters, the log holds at least the creation of the facility.
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('audit.noMatchTitle')}
            message={t('audit.noMatchMessage')}
          >
            <Button label={t('audit.clearFilters')} onPress={onClearFilters} />
          </EmptyState>
        }
      />
    );
  }

  return <QueryContent query={query}>{renderList}</QueryContent>;
}

const styles = StyleSheet.create({
  date: { paddingVertical: spacing.sm },
});
