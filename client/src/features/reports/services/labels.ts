import { t } from 'i18next';

import type { RowByName } from './reports';

export const NO_VALUE = '—';

const COMPACT_UNITS = [
  { name: 'crore', size: 10_000_000 },
  { name: 'lakh', size: 100_000 },
  { name: 'thousand', size: 1000 },
] as const;

/** `850`, `4.5K`, `38K`, `2.9L` or `1.2Cr` */
export function formatCompactNumber(value: number): string {
  const roundedValue = Math.abs(value) < 1000 ? Math.round(value) : Number(value.toPrecision(2));
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(roundedValue) >= size);
  return unit
    ? t(`reports.compact.${unit.name}`, { value: roundedValue / unit.size })
    : String(roundedValue);
}

export function getSourceLabel({ source, amount }: RowByName['revenue']): string {
  return t(`reports.revenue.sources.${Number(amount) < 0 ? 'discount' : source}`);
}
