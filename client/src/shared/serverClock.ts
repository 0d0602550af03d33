import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const OFFSET_STORAGE_KEY = 'wardbook.serverOffsetMs';
// The Date header has a resolution of one second and arrives after the network delay, so a
// smaller difference says nothing about the phone's clock.
const MIN_SIGNIFICANT_OFFSET_MS = 5000;

let serverOffsetMs = 0;

/** Loads the last known offset, so that the time is right after a start without a connection. */
export async function restoreServerOffset(): Promise<void> {
  serverOffsetMs = Number(await AsyncStorage.getItem(OFFSET_STORAGE_KEY).catch(() => null));
}

/** Records how far the phone's clock is from the `Date` header of a response. */
export function updateServerOffset(dateHeader: string, roundTripMs: number): void {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  // The header can be as old as the request, which lasts hours if the app is suspended during it.
  if (Math.abs(offsetMs - serverOffsetMs) >= MIN_SIGNIFICANT_OFFSET_MS + Math.abs(roundTripMs)) {
    serverOffsetMs = Math.abs(offsetMs) < MIN_SIGNIFICANT_OFFSET_MS ? 0 : offsetMs;
    // After a failed write the offset still holds until the app restarts.
    AsyncStorage.setItem(OFFSET_STORAGE_KEY, String(serverOffsetMs)).catch(() => undefined);
  }
}

/** Converts a timestamp of the phone's clock to the server's clock. */
export function convertToServerTime(phoneTimeMs: number): Date {
  return new Date(phoneTimeMs + serverOffsetMs);
}

/** The current time by the server's clock. Use it in place of `new Date()`. */
export function getServerNow(): Date {
  return convertToServerTime(Date.now());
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
