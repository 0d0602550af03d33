import { toDisplayValue } from './formatting';
import type { ValueRange } from './ranges';
import type { BandedName, Flag, NumericName, TemperatureUnit } from './types';
import { isValidEntry, type HistoryEntry } from './vitals';

const AXIS_STEPS = [0.5, 1, 2, 5, 10, 20, 50];
const MAX_AXIS_INTERVAL_COUNT = 5;
const MS_PER_HOUR = 3_600_000;

/** In the order of the tiles on the Vitals tab. */
export const TREND_NAMES: readonly BandedName[] = [
  'spo2',
  'pulse',
  'sys_bp',
  'temp_c',
  'resp_rate',
];

export interface TrendPoint {
  /** Milliseconds since the epoch. */
  time: number;
  /** In the display unit. */
  value: number;
  flag?: Flag;
}

/** The valid entries of the `hourCount` hours that end at the newest one. */
export function listRecentEntries(history: HistoryEntry[], hourCount: number): HistoryEntry[] {
  const entries = history.filter(isValidEntry);
  const endTime = getExtent(entries.map(({ taken_at }) => Date.parse(taken_at))).max;
  return entries.filter(
    ({ taken_at }) => endTime - Date.parse(taken_at) <= hourCount * MS_PER_HOUR,
  );
}

/** The values of one measurement in `entries` (newest first), oldest first. */
export function listTrendPoints(
  entries: HistoryEntry[],
  name: NumericName,
  unit: TemperatureUnit,
): TrendPoint[] {
  const points = entries.flatMap(({ [name]: value, taken_at, flags }) =>
    value === null
      ? []
      : { time: Date.parse(taken_at), value: toDisplayValue(name, value, unit), flag: flags[name] },
  );
  return points.reverse();
}

export function getExtent(values: number[]): ValueRange {
  return { min: Math.min(...values), max: Math.max(...values) };
}

/** Maps `domain` linearly onto the pixels from `start` to `end`; a single value to their middle. */
export function createScale({ min, max }: ValueRange, start: number, end: number) {
  return (value: number) =>
    start + (max === min ? 0.5 : (value - min) / (max - min)) * (end - start);
}

/** Evenly spaced round values that enclose the range. */
export function listAxisTicks({ min, max }: ValueRange): number[] {
  const step = AXIS_STEPS.find((size) => max - min <= size * MAX_AXIS_INTERVAL_COUNT) ?? max;
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}
