import {
  addCalendarDays,
  formatDate,
  formatDayAndMonth,
  toCalendarDate,
} from '@/shared/formatting/time';

/** Two calendar dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export const DATE_PRESETS = ['today', 'lastSevenDays', 'thisMonth'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export function getPresetRange(preset: DatePreset, now: Date): DateRange {
  const today = toCalendarDate(now);
  const rangeByPreset = {
    today: { from: today, to: today },
    lastSevenDays: { from: addCalendarDays(today, -6), to: today },
    thisMonth: { from: getMonthStart(today), to: today },
  };
  return rangeByPreset[preset];
}

export function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, '01');
}

/** `8 Jan 2027`, `2 Jan – 8 Jan 2027` or `28 Dec 2026 – 8 Jan 2027` */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) {
    return formatDate(to);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? formatDayAndMonth(from) : formatDate(from)} – ${formatDate(to)}`;
}
