import { MAX_CLOCK_DRIFT_MS, type ClockReading } from './background-timeout';
import type { ReloadStore } from './lock-platform';

const STORE_KEY = 'app-unlock';

interface Handover {
  backgroundStartMs: number;
  /** A page saves as it unloads, which in a reload is after the next page began to load. */
  savedAtMs: number;
}

/** Hands the app's unlock to the page that replaces this one. A `backgroundStart` of `null` withdraws it. */
export function saveHandover(store: ReloadStore, backgroundStart: ClockReading | null, now: ClockReading): void {
  const handover: Handover | null = backgroundStart && {
    backgroundStartMs: backgroundStart.wallMs,
    savedAtMs: now.wallMs,
  };
  store.saveValue(STORE_KEY, handover && JSON.stringify(handover));
}

/**
 * Returns when the previous page went to the background, if it was unlocked and this page directly replaced it. Only the
 * wall clock could measure a gap between two pages, and that can be set back.
 */
export function loadHandover(store: ReloadStore, now: ClockReading): ClockReading | null {
  const json = store.loadValue(STORE_KEY);
  if (json === null) return null;
  const { backgroundStartMs, savedAtMs } = JSON.parse(json) as Handover;
  const pageStartMs = now.wallMs - now.monotonicMs;
  if (savedAtMs < pageStartMs - MAX_CLOCK_DRIFT_MS || savedAtMs > now.wallMs) return null;
  return { wallMs: backgroundStartMs, monotonicMs: backgroundStartMs - pageStartMs };
}
