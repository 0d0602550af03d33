import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isBefore } from 'date-fns/isBefore';
import { t } from 'i18next';

import { formatTime } from '@/shared/formatting/time';

import type { OtCase } from './otCases';

export interface TimeRange {
  start: Date;
  end: Date;
}

export function createTimeRange(start: Date | string, durationMinutes: number): TimeRange {
  return { start: new Date(start), end: addMinutes(start, durationMinutes) };
}

export function getBookedRange(otCase: OtCase): TimeRange | null {
  return otCase.scheduled_at ? createTimeRange(otCase.scheduled_at, otCase.duration_minutes) : null;
}

/** The real times as far as they are known, completed from the booking. */
export function getExpectedRange(otCase: OtCase): TimeRange | null {
  if (!otCase.started_at) {
    return getBookedRange(otCase);
  }
  return otCase.ended_at
    ? { start: new Date(otCase.started_at), end: new Date(otCase.ended_at) }
    : createTimeRange(otCase.started_at, otCase.duration_minutes);
}

/** Zero unless the case is in progress. */
export function getElapsedMinutes({ status, started_at }: OtCase, now: Date): number {
  return status === 'in_progress' && started_at
    ? Math.max(0, differenceInMinutes(now, started_at))
    : 0;
}

export function getOverrunMinutes(otCase: OtCase, now: Date): number {
  return Math.max(0, getElapsedMinutes(otCase, now) - otCase.duration_minutes);
}

export function isLate({ status, scheduled_at }: OtCase, now: Date): boolean {
  return status === 'scheduled' && !!scheduled_at && isBefore(scheduled_at, now);
}

function hasMissedSlot({ status, scheduled_end_at }: OtCase, now: Date): boolean {
  return status === 'scheduled' && !!scheduled_end_at && isBefore(scheduled_end_at, now);
}

export function needsSlot(otCase: OtCase, now: Date): boolean {
  return otCase.status === 'requested' || hasMissedSlot(otCase, now);
}

/** `9:00 am to 10:30 am` */
export function formatTimeRange({ start, end }: TimeRange): string {
  return t('ot.timeRange', { start: formatTime(start), end: formatTime(end) });
}
