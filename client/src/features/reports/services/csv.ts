import { unparse } from 'papaparse';

type CsvValue = string | number | null;

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => CsvValue;
}

// Without it, Excel reads the file in the system's code page and garbles Indian scripts.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const LINE_BREAK = '\r\n';

export function formatCsvHeader<Row>(columns: CsvColumn<Row>[]): string {
  return BYTE_ORDER_MARK + formatRecords([columns.map((column) => column.header)]);
}

export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  return formatRecords(rows.map((row) => columns.map((column) => column.getValue(row))));
}

/** `2027-01-08 09:30`, which spreadsheets read as a time. The API's timestamps are in IST. */
export function formatCsvTime(timestamp: string | null): string | null {
  return timestamp && timestamp.slice(0, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}

function formatRecords(records: CsvValue[][]): string {
  if (records.length === 0) {
    return '';
  }
  return unparse(records, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}
