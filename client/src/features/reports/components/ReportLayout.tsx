import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, EmptyState, PagedList, QueryContent, ScreenBody } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { getErrorMessage, hasErrorCode } from '@/shared/api/errors';

import type { CsvColumn } from '../services/csv';
import type { DateRange } from '../services/dateRange';
import {
  useReport,
  useReportRows,
  type ReportByName,
  type ReportName,
  type RowByName,
} from '../services/reports';
import { ExportFooter } from './ExportFooter';

interface ReportLayoutProps<Name extends ReportName> {
  name: Name;
  range: DateRange;
  csvColumns: CsvColumn<RowByName[Name]>[];
  renderSummary: (report: ReportByName[Name]) => ReactNode;
  renderRow: (row: RowByName[Name]) => ReactElement;
}

/** A report's summary above its rows, with its states and its export. */
export function ReportLayout<Name extends ReportName>({
  name,
  range,
  csvColumns,
  renderSummary,
  renderRow,
}: ReportLayoutProps<Name>) {
  const { t } = useTranslation();
  // Translation keys cannot be typed with a generic name.
  const reportName: ReportName = name;
  const reportQuery = useReport(name, range);
  const rowsQuery = useReportRows(name, range);
  const refreshReport = () => Promise.all([reportQuery.refetch(), rowsQuery.refetch()]);

  if (hasErrorCode(reportQuery.error, 'validation_error')) {
    return (
      <EmptyState
        icon={CalendarX}
        tone="warning"
        title={t('reports.invalidRange')}
        message={getErrorMessage(reportQuery.error)}
      />
    );
  }
  if (reportQuery.data?.row_count === 0) {
    return (
      <ScreenBody onRefresh={refreshReport}>
        <EmptyState
          icon={ChartColumn}
          title={t(`reports.${reportName}.empty`)}
          message={t('reports.emptyMessage')}
        />
      </ScreenBody>
    );
  }
  return (
    <QueryContent query={reportQuery}>
      {(report) => (
        <>
          <PagedList
            query={rowsQuery}
            data={rowsQuery.data}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => renderRow(item)}
            onRefresh={refreshReport}
            ListHeaderComponent={
              <Column gap="md" style={styles.header}>
                {renderSummary(report)}
                <AppText
                  role="heading"
                  variant="label"
                  color="textSecondary"
                  style={styles.rowHeading}
                >
                  {t(`reports.${reportName}.rowCount`, { count: report.row_count })}
                </AppText>
              </Column>
            }
            ListEmptyComponent={
              <QueryContent isInline query={rowsQuery}>
                {() => null}
              </QueryContent>
            }
          />
          <ExportFooter
            name={name}
            range={range}
            columns={csvColumns}
            rowCount={report.row_count}
          />
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  rowHeading: { paddingTop: spacing.sm },
});
