const FIRST_DELAY_MS = 200;
export const MAX_BACKOFF_MS = 15_000;

/** Exponential backoff with jitter, so that devices do not return all at once after an outage. */
export function getBackoffDelay(failureCount: number): number {
  const ceiling = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return ceiling * (0.5 + Math.random() / 2);
}
