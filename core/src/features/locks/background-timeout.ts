export const LOCK_TIMEOUT_MINUTES = 5;
export const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60_000;

/** The largest difference between the two clocks that is put down to network time corrections. */
export const MAX_CLOCK_DRIFT_MS = 5000;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

/**
 * Whether the time from `start` to `end` may have reached `LOCK_TIMEOUT_MS`. The wall clock can be set, and the
 * monotonic clock can stop while the device sleeps, so an interval on which they disagree counts as timed out.
 */
export function hasTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  if (Math.abs(wallElapsedMs - monotonicElapsedMs) > MAX_CLOCK_DRIFT_MS) return true;
  return monotonicElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
