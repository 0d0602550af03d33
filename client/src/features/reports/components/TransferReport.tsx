import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';
import { formatDateTime, formatDuration } from '@/shared/formatting/time';

import { getTransferColumns } from '../services/csvColumns';
import type { DateRange } from '../services/dateRange';
import { NO_VALUE } from '../services/labels';
import type { ReportByName, RowByName } from '../services/reports';
import { BreakdownCard, FigureGrid, HeadlineCard } from './ReportCards';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const OUTCOME_TONES = {
  pending: 'info',
  accepted: 'success',
  handed_off: 'success',
  rejected: 'warning',
  cancelled: 'neutral',
} as const;

export function TransferReport({ range }: { range: DateRange }) {
  return (
    <ReportLayout
      name="transfers"
      range={range}
      csvColumns={getTransferColumns()}
      renderSummary={(report) => <TransferSummary report={report} range={range} />}
      renderRow={(row) => <TransferRow row={row} />}
    />
  );
}

function TransferSummary({
  report,
  range,
}: {
  report: ReportByName['transfers'];
  range: DateRange;
}) {
  const { t } = useTranslation();
  const decisionMinutes = report.average_decision_minutes;
  return (
    <>
      <HeadlineCard
        label={t('reports.transfers.requests')}
        range={range}
        total={report.row_count}
        days={report.by_day.map((day) => ({ date: day.date, value: day.count }))}
      />
      <FigureGrid
        figures={[
          {
            label: t('reports.transfers.averageDecision'),
            value: decisionMinutes === null ? NO_VALUE : formatDuration(decisionMinutes),
          },
          { label: t('reports.transfers.urgent'), value: report.urgent_count },
        ]}
      />
      <BreakdownCard
        title={t('reports.transfers.byUnit')}
        groups={report.by_unit.map((unit) => ({
          label: unit.ward_name ?? t(`transfers.targets.${unit.target_kind}`),
          value: unit.count,
          caption: joinDetails(
            unit.accepted_count > 0 &&
              t('reports.transfers.accepted', { count: unit.accepted_count }),
            unit.rejected_count > 0 &&
              t('reports.transfers.rejected', { count: unit.rejected_count }),
            unit.average_decision_minutes !== null &&
              t('reports.transfers.decisionTime', {
                duration: formatDuration(unit.average_decision_minutes),
              }),
          ),
        }))}
      />
      <BreakdownCard
        title={t('reports.transfers.byOutcome')}
        groups={report.by_status.map((group) => ({
          label: t(`reports.transfers.outcomes.${group.status}`),
          value: group.count,
        }))}
      />
    </>
  );
}

function TransferRow({ row }: { row: RowByName['transfers'] }) {
  const { t } = useTranslation();
  const route = t('transfers.route', {
    origin: row.from_ward_name,
    destination: row.target_ward_name ?? t(`transfers.targets.${row.target_kind}`),
  });
  return (
    <ReportRow
      row={row}
      tab="timeline"
      subtitle={joinDetails(route, row.urgency === 'urgent' && t('transfers.urgencies.urgent'))}
      caption={joinDetails(
        formatDateTime(row.created_at),
        !!row.decision_minutes &&
          t('reports.transfers.decisionTime', { duration: formatDuration(row.decision_minutes) }),
      )}
      trailing={
        <Badge
          tone={OUTCOME_TONES[row.status]}
          label={t(`reports.transfers.outcomes.${row.status}`)}
        />
      }
    />
  );
}
