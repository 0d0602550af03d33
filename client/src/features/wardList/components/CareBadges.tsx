import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { joinDetails } from '@/shared/formatting/text';
import { formatRecentTime, toCalendarDate } from '@/shared/formatting/time';

export interface CareStatus {
  needs_doctor: boolean;
  pending_transfers: Schemas['RowTransfer'][];
  open_ot_cases: Schemas['RowOtCase'][];
}

/** A missing doctor, pending transfers and open OT cases, for a row that wraps. */
export function CareBadges({ visit, now }: { visit: CareStatus; now: Date }) {
  const { t } = useTranslation();

  function formatOtCase({ status, scheduled_at }: Schemas['RowOtCase']): string {
    if (status === 'in_progress') {
      return t('chart.header.inOt');
    }
    if (!scheduled_at) {
      return t('chart.header.otRequested');
    }
    const isToday = toCalendarDate(scheduled_at) === toCalendarDate(now);
    return t(isToday ? 'chart.header.otScheduled' : 'chart.header.otScheduledOn', {
      time: formatRecentTime(scheduled_at, now),
    });
  }

  return (
    <>
      {visit.needs_doctor && (
        <Badge tone="danger" icon={Stethoscope} label={t('chart.header.needsDoctor')} />
      )}
      {visit.pending_transfers.map(({ target_kind, urgency }, index) => (
        <Badge
          key={index}
          tone={urgency === 'urgent' ? 'danger' : 'info'}
          icon={ArrowRightLeft}
          label={joinDetails(
            t(`chart.header.pendingTransfers.${target_kind}`),
            urgency === 'urgent' && t('wardList.row.urgent'),
          )}
        />
      ))}
      {visit.open_ot_cases.map((otCase, index) => (
        <Badge key={index} tone="info" icon={CalendarClock} label={formatOtCase(otCase)} />
      ))}
    </>
  );
}
