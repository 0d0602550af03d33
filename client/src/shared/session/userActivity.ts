let lastActivity = { wallClockMs: Date.now(), monotonicMs: performance.now() };

export function recordUserActivity(): void {
  lastActivity = { wallClockMs: Date.now(), monotonicMs: performance.now() };
}

/** Uses both clocks: the wall clock can be set back, and the monotonic one stops in deep sleep. */
export function getIdleTimeMs(): number {
  return Math.max(
    Math.abs(Date.now() - lastActivity.wallClockMs),
    performance.now() - lastActivity.monotonicMs,
  );
}
