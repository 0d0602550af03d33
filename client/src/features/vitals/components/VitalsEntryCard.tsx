import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Badge, Card, Row, RowText } from '@/components/ui';
import { QueuedBadge } from '@/features/offline/components/QueuedBadge';
import { formatRecentTime } from '@/shared/formatting/time';

import { formatMissingParameters } from '../services/formatting';
import type { HistoryEntry } from '../services/vitals';
import { MeasurementList } from './MeasurementList';
import { News2Badge } from './VitalsBadges';

interface VitalsEntryCardProps {
  entry: HistoryEntry;
  now: Date;
  trailing?: ReactNode;
}

export function VitalsEntryCard({ entry, now, trailing }: VitalsEntryCardProps) {
  const { t } = useTranslation();
  const isInError = entry.entered_in_error_at !== null;
  return (
    <Card>
      <Row>
        <RowText title={formatRecentTime(entry.taken_at, now)} subtitle={entry.author_name} />
        <QueuedBadge visitId={entry.visit_id} entryId={entry.id} />
        {isInError ? (
          <Badge icon={Ban} label={t('vitals.inError.badge')} />
        ) : (
          <News2Badge reading={entry} />
        )}
        {trailing}
      </Row>
      <MeasurementList reading={entry} isStruckOut={isInError} />
      {isInError && (
        <AppText variant="caption" color="textSecondary">
          {t('vitals.inError.markedBy', {
            name: entry.entered_in_error_by_name,
            reason: entry.entered_in_error_reason,
          })}
        </AppText>
      )}
      {!isInError && entry.news2_missing.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {formatMissingParameters(entry.news2_missing)}
        </AppText>
      )}
    </Card>
  );
}
