import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, Notice, ProgressBar, Row, ScreenFooter } from '@/components/ui';
import { getErrorMessage } from '@/shared/api/errors';

import type { CsvColumn } from '../services/csv';
import type { DateRange } from '../services/dateRange';
import type { ReportName, RowByName } from '../services/reports';
import { useCsvExport } from '../services/useCsvExport';

interface ExportFooterProps<Name extends ReportName> {
  name: Name;
  range: DateRange;
  columns: CsvColumn<RowByName[Name]>[];
  rowCount: number;
}

export function ExportFooter<Name extends ReportName>({
  name,
  range,
  columns,
  rowCount,
}: ExportFooterProps<Name>) {
  const { t } = useTranslation();
  const csvExport = useCsvExport(name, range, columns);

  if (csvExport.isExporting) {
    return (
      <ScreenFooter>
        <Row gap="lg">
          <Column gap="sm" grow>
            <AppText variant="bodyStrong" aria-live="polite">
              {t('reports.exportProgress', { done: csvExport.exportedRowCount, count: rowCount })}
            </AppText>
            <ProgressBar fraction={csvExport.exportedRowCount / rowCount} />
          </Column>
          <Button label={t('common.cancel')} onPress={csvExport.cancelExport} />
        </Row>
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      {csvExport.error && <Notice tone="danger" message={getErrorMessage(csvExport.error)} />}
      <Button
        variant="primary"
        icon={Share2}
        label={t('reports.shareCsv')}
        onPress={csvExport.startExport}
      />
    </ScreenFooter>
  );
}
