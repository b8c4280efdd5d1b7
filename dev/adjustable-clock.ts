import type { Clock } from '@forum/core/platform';

/** The system clock plus an offset. It keeps running after an adjustment. */
export interface AdjustableClock extends Clock {
  setTime: (timeMs: number) => void;
  advanceTime: (durationMs: number) => void;
  resetTime: () => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setTime(timeMs) {
      offsetMs = timeMs - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      offsetMs = 0;
    },
  };
}
