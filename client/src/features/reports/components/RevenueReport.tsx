import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui';
import type { Schemas } from '@/shared/api/types';
import { formatCurrency } from '@/shared/formatting/currency';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate } from '@/shared/formatting/time';

import { getRevenueColumns } from '../services/csvColumns';
import type { DateRange } from '../services/dateRange';
import { getSourceLabel } from '../services/labels';
import type { ReportByName, RowByName } from '../services/reports';
import { BreakdownCard, HeadlineCard } from './ReportCards';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

export function RevenueReport({ range }: { range: DateRange }) {
  return (
    <ReportLayout
      name="revenue"
      range={range}
      csvColumns={getRevenueColumns()}
      renderSummary={(report) => <RevenueSummary report={report} range={range} />}
      renderRow={(row) => <RevenueRow row={row} />}
    />
  );
}

function RevenueSummary({ report, range }: { report: ReportByName['revenue']; range: DateRange }) {
  const { t } = useTranslation();
  return (
    <>
      <HeadlineCard
        label={t('reports.revenue.billed')}
        range={range}
        total={Number(report.total_amount)}
        days={report.by_day.map((day) => ({ date: day.date, value: Number(day.amount) }))}
        formatValue={formatCurrency}
      />
      <BreakdownCard
        title={t('reports.revenue.bySource')}
        groups={report.by_source.map((group) => ({
          label: t(`reports.revenue.sources.${group.source}`),
          value: Number(group.amount),
        }))}
        formatValue={formatCurrency}
      />
      <BreakdownCard
        title={t('reports.revenue.byWard')}
        groups={report.by_ward.map(convertToGroup)}
        formatValue={formatCurrency}
      />
      <BreakdownCard
        title={t('reports.revenue.byDoctor')}
        groups={report.by_doctor.map(convertToGroup)}
        formatValue={formatCurrency}
      />
    </>
  );
}

function RevenueRow({ row }: { row: RowByName['revenue'] }) {
  return (
    <ReportRow
      row={row}
      tab="charges"
      subtitle={row.quantity > 1 ? `${row.quantity} × ${row.description}` : row.description}
      caption={joinDetails(formatDate(row.service_date), getSourceLabel(row))}
      trailing={<AppText variant="button">{formatCurrency(row.total_amount)}</AppText>}
    />
  );
}

function convertToGroup({ name, amount }: Schemas['NamedRevenue']) {
  return { label: name, value: Number(amount) };
}
