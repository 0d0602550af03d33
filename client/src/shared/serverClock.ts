import { useEffect, useState } from 'react';

// The Date header has a resolution of one second and arrives after the network delay, so a
// smaller difference says nothing about the phone's clock.
const MIN_SIGNIFICANT_OFFSET_MS = 5000;

let serverOffsetMs = 0;

/** Records how far the phone's clock is from the `Date` header of a response. */
export function updateServerOffset(dateHeader: string): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  serverOffsetMs = Math.abs(offsetMs) >= MIN_SIGNIFICANT_OFFSET_MS ? offsetMs : 0;
}

/** The current time by the server's clock. Use it in place of `new Date()`. */
export function getServerNow(): Date {
  return new Date(Date.now() + serverOffsetMs);
}

/** Returns `getServerNow()` and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
