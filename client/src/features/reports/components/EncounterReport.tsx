import { useTranslation } from 'react-i18next';

import { AppText, Badge } from '@/components/ui';
import { joinDetails } from '@/shared/formatting/text';
import { formatDate, toCalendarDate } from '@/shared/formatting/time';

import { getEncounterColumns } from '../services/csvColumns';
import { formatDateRange, type DateRange } from '../services/dateRange';
import { NO_VALUE } from '../services/labels';
import type { ReportByName, RowByName } from '../services/reports';
import { BreakdownCard, FigureGrid, HeadlineCard } from './ReportCards';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

export function EncounterReport({ range }: { range: DateRange }) {
  return (
    <ReportLayout
      name="encounters"
      range={range}
      csvColumns={getEncounterColumns()}
      renderSummary={(report) => <EncounterSummary report={report} range={range} />}
      renderRow={(row) => <EncounterRow row={row} />}
    />
  );
}

function EncounterSummary({
  report,
  range,
}: {
  report: ReportByName['encounters'];
  range: DateRange;
}) {
  const { t } = useTranslation();
  const { average_stay_days: stayDays, occupancy_percent: occupancyPercent } = report;
  return (
    <>
      <HeadlineCard
        label={t('reports.encounters.admissions')}
        range={range}
        total={report.admission_count}
        days={report.by_day.map((day) => ({ date: day.date, value: day.admission_count }))}
      />
      <FigureGrid
        figures={[
          { label: t('reports.encounters.discharges'), value: report.discharge_count },
          {
            label: t('reports.encounters.averageStay'),
            value: stayDays === null ? NO_VALUE : t('reports.encounters.days', { count: stayDays }),
          },
          {
            label: t('reports.encounters.occupancy'),
            value: occupancyPercent === null ? NO_VALUE : `${occupancyPercent}%`,
          },
          { label: t('reports.encounters.icuReturns'), value: report.icu_return_count },
        ]}
      />
      {report.discharge_count > 0 && (
        <BreakdownCard
          title={t('reports.encounters.byDischargeType')}
          groups={report.by_discharge_type.map((group) => ({
            label: t(`common.dischargeTypes.${group.discharge_type}`),
            value: group.count,
          }))}
        />
      )}
      {report.spanning_stay_count > 0 && (
        <AppText color="textSecondary">
          {t('reports.encounters.spanningStays', { count: report.spanning_stay_count })}
        </AppText>
      )}
    </>
  );
}

function EncounterRow({ row }: { row: RowByName['encounters'] }) {
  const { t } = useTranslation();
  const stayDates = row.discharged_at
    ? formatDateRange({
        from: toCalendarDate(row.admitted_at),
        to: toCalendarDate(row.discharged_at),
      })
    : t('reports.encounters.since', { date: formatDate(row.admitted_at) });
  return (
    <ReportRow
      row={row}
      tab="timeline"
      subtitle={joinDetails(row.ward_name, row.bed_label, row.primary_doctor_name)}
      caption={joinDetails(
        stayDates,
        row.stay_days !== null && t('reports.encounters.days', { count: row.stay_days }),
      )}
      trailing={
        row.discharge_type ? (
          <Badge label={t(`common.dischargeTypes.${row.discharge_type}`)} />
        ) : (
          <Badge tone="info" label={t('reports.encounters.admitted')} />
        )
      }
    />
  );
}
