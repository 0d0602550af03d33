import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

import { toCalendarDate, toInstant } from '@/shared/formatting/time';

import { createTimeRange, type TimeRange } from './caseTimes';

const STEP_MINUTES = 30;
const STEPS_PER_DAY = (24 * 60) / STEP_MINUTES;
const WORKING_DAY_START_MINUTES = 8 * 60;

interface FreeTimeOptions {
  date: string;
  durationMinutes: number;
  bookedRanges: TimeRange[];
  now: Date;
}

/** The half hours of `date` at which a case fits: from now on today, from 8 am on later days. */
export function listFreeStartTimes({
  date,
  durationMinutes,
  bookedRanges,
  now,
}: FreeTimeOptions): Date[] {
  const dayStart = toInstant(date);
  const earliestStart =
    date > toCalendarDate(now) ? addMinutes(dayStart, WORKING_DAY_START_MINUTES) : now;
  return Array.from({ length: STEPS_PER_DAY }, (_, index) =>
    createTimeRange(addMinutes(dayStart, index * STEP_MINUTES), durationMinutes),
  )
    .filter((slot) => slot.start >= earliestStart)
    .filter((slot) => !bookedRanges.some((range) => areIntervalsOverlapping(range, slot)))
    .map((slot) => slot.start);
}
