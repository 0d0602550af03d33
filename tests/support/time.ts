import { setTimeout as waitForTimeout } from 'node:timers/promises';

const MS_PER_MINUTE = 60_000;
const MINUTES_PER_DAY = 24 * 60;
const IST_OFFSET_MINUTES = 330;
const MIDNIGHT_MARGIN_MS = 45_000;

export function getTimeFromNow(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * MS_PER_MINUTE).toISOString();
}

export function getPastTime(minuteCount: number): string {
  return getTimeFromNow(-minuteCount);
}

/** The date in India, as `YYYY-MM-DD`, that lies `dayCount` days from now. */
export function getDateFromToday(dayCount: number): string {
  return getTimeFromNow(IST_OFFSET_MINUTES + dayCount * MINUTES_PER_DAY).slice(0, 10);
}

/** Midnight in India adds a bed day and changes "today", so no test may run across it. */
export async function waitPastImminentMidnight(): Promise<void> {
  const remainingMs = Date.parse(`${getDateFromToday(1)}T00:00:01+05:30`) - Date.now();
  if (remainingMs < MIDNIGHT_MARGIN_MS) {
    await waitForTimeout(remainingMs);
  }
}
