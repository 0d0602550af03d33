import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Button, Card, EmptyState, Row } from '@/components/ui';
import { ChartEntryList } from '@/features/visits/components/ChartEntryList';
import type { ChartTabProps } from '@/features/visits/components/ChartTabProps';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate, formatRecentTime } from '@/shared/formatting/time';
import { useServerNow } from '@/shared/serverClock';
import { usePermission } from '@/shared/session/FacilityContext';

import { useComplaintPages } from '../services/complaints';

export function ComplaintsTab({ visit, headerCard }: ChartTabProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const canAdd = usePermission('write_chart') && visit.status === 'active';
  const complaintsQuery = useComplaintPages(visit.id);
  const addButton = (
    <Button
      icon={MessageSquarePlus}
      label={t('chart.actions.names.addComplaint')}
      onPress={() => router.push(`/visits/${visit.id}/add-complaint`)}
    />
  );
  return (
    <ChartEntryList
      visitId={visit.id}
      query={complaintsQuery}
      entries={complaintsQuery.data ?? []}
      header={
        <>
          {headerCard}
          {canAdd && addButton}
        </>
      }
      emptyState={
        <EmptyState
          icon={MessageSquare}
          title={t('chart.complaints.emptyTitle')}
          message={t('chart.complaints.emptyMessage')}
        />
      }
      renderEntry={({ text, onset, author_name, created_at }) => (
        <Card>
          <AppText selectable variant="rowTitle">
            {text}
          </AppText>
          <Row wrap justify="space-between">
            <AppText variant="caption" color="textSecondary">
              {joinDetails(author_name, formatRecentTime(created_at, now))}
            </AppText>
            {onset !== null && (
              <Badge
                icon={CalendarDays}
                label={t('chart.complaints.since', { date: formatDate(onset) })}
              />
            )}
          </Row>
        </Card>
      )}
    />
  );
}
