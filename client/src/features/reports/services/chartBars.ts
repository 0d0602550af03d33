import { getMonthStart, type DateRange } from './dateRange';

const MAX_DAILY_BAR_COUNT = 62;

export interface DayValue {
  date: string;
  value: number;
}

export interface ChartBar extends DateRange {
  value: number;
}

/** One bar per day, or per month when the days would be too thin to read. */
export function buildChartBars(days: DayValue[]): ChartBar[] {
  const barByPeriod = new Map<string, ChartBar>();
  for (const { date, value } of days) {
    const period = days.length > MAX_DAILY_BAR_COUNT ? getMonthStart(date) : date;
    const bar = barByPeriod.get(period) ?? { from: date, value: 0 };
    barByPeriod.set(period, { from: bar.from, to: date, value: bar.value + value });
  }
  return [...barByPeriod.values()];
}
