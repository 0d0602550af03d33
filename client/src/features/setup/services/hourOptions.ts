import type { Option } from '@/components/ui';

const MAX_HOURS = 24;

/** One option for each whole number of hours from 1 to MAX_HOURS. */
export function buildHourOptions(formatLabel: (hours: number) => string): Option[] {
  return Array.from({ length: MAX_HOURS }, (_, index) => ({
    value: String(index + 1),
    label: formatLabel(index + 1),
  }));
}
