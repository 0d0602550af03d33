import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Page } from '@/shared/api/types';
import type { AppendText } from '@/shared/device/adapters/fileSharing';
import { useDevice } from '@/shared/device/DeviceContext';
import { useSession } from '@/shared/session/SessionProvider';

import { formatCsvHeader, formatCsvRows, type CsvColumn } from './csv';
import type { DateRange } from './dateRange';
import { getNextAfterId, type ReportName, type RowByName } from './reports';

/** Shares every row of the range as CSV. Unmounting cancels a running export. */
export function useCsvExport<Name extends ReportName>(
  name: Name,
  range: DateRange,
  columns: CsvColumn<RowByName[Name]>[],
) {
  const { api } = useSession();
  const { fileSharing } = useDevice();
  const [exportedRowCount, setExportedRowCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function writeRows(append: AppendText, signal: AbortSignal) {
    append(formatCsvHeader(columns));
    let afterId: string | undefined;
    do {
      const { data: page } = await api.get<Page<RowByName[Name]>>(`/reports/${name}/rows`, {
        params: { ...range, is_export: true, after_id: afterId },
        signal,
      });
      append(formatCsvRows(columns, page.results));
      setExportedRowCount((count) => count + page.results.length);
      afterId = getNextAfterId(page);
    } while (afterId);
  }

  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) => {
      const fileName = `${name}-${range.from}-to-${range.to}.csv`;
      return fileSharing.shareCsv(fileName, (append) => writeRows(append, signal));
    },
  });

  function startExport() {
    abortController.current = new AbortController();
    setExportedRowCount(0);
    mutation.mutate(abortController.current.signal);
  }

  function cancelExport() {
    abortController.current?.abort();
    mutation.reset();
  }

  return {
    startExport,
    cancelExport,
    exportedRowCount,
    isExporting: mutation.isPending,
    error: mutation.error,
  };
}
