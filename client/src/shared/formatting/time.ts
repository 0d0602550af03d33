// Every time is shown in Indian Standard Time, whatever the phone's time zone. The offset is
// fixed, so these functions shift an instant and read its UTC fields; Hermes lacks parts of Intl.
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { t } from 'i18next';

import { preventLineBreaks } from './text';

const IST_OFFSET_MINUTES = 330;
const CALENDAR_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** A Date, an ISO timestamp, or a calendar date as `YYYY-MM-DD`. */
export type TimeValue = Date | string;

/** A calendar date becomes its midnight in India. */
export function toInstant(value: TimeValue): Date {
  const isCalendarDate = typeof value === 'string' && value.length === CALENDAR_DATE_LENGTH;
  return new Date(isCalendarDate ? `${value}T00:00:00+05:30` : value);
}

export function toCalendarDate(value: TimeValue): string {
  return shiftToIst(value).toISOString().slice(0, CALENDAR_DATE_LENGTH);
}

export function addCalendarDays(value: TimeValue, dayCount: number): string {
  return toCalendarDate(addHours(toInstant(value), 24 * dayCount));
}

/** `9:30 am` */
export function formatTime(value: TimeValue): string {
  const time = shiftToIst(value);
  const minutes = String(time.getUTCMinutes()).padStart(2, '0');
  const clockTime = `${time.getUTCHours() % 12 || 12}:${minutes}`;
  const key = time.getUTCHours() < 12 ? 'common.time.am' : 'common.time.pm';
  return preventLineBreaks(t(key, { time: clockTime }));
}

/** `8 Jan` */
export function formatDayAndMonth(value: TimeValue): string {
  const time = shiftToIst(value);
  const monthNames = t('common.time.months', { returnObjects: true });
  return `${time.getUTCDate()} ${monthNames[time.getUTCMonth()]}`;
}

/** `8 Jan 2027` */
export function formatDate(value: TimeValue): string {
  return `${formatDayAndMonth(value)} ${shiftToIst(value).getUTCFullYear()}`;
}

/** `8 Jan 2027, 9:30 am` */
export function formatDateTime(value: TimeValue): string {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** `9:30 am` on the date of `now`, else `7 Jan, 9:30 am`. */
export function formatRecentTime(value: TimeValue, now: Date): string {
  const isToday = toCalendarDate(value) === toCalendarDate(now);
  return isToday ? formatTime(value) : `${formatDayAndMonth(value)}, ${formatTime(value)}`;
}

/** `Fri` */
export function formatWeekday(value: TimeValue): string {
  return t('common.time.weekdays', { returnObjects: true })[shiftToIst(value).getUTCDay()] ?? '';
}

/** `25 min`, `1 h 20 min` or `2 d 3 h` */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = Math.floor(totalMinutes) % 60;
  if (days > 0) {
    return t('common.time.daysAndHours', { days, hours });
  }
  if (hours === 0) {
    return t('common.time.minutes', { minutes });
  }
  return minutes === 0
    ? t('common.time.hours', { hours })
    : t('common.time.hoursAndMinutes', { hours, minutes });
}

function shiftToIst(value: TimeValue): Date {
  return addMinutes(toInstant(value), IST_OFFSET_MINUTES);
}
