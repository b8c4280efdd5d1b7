import { useSync } from '@/data/sync-context';
import { useNow } from '@/data/use-now';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the server's time, rounded up past the next refresh, so that a message never disappears late. */
export function useExpiryCutoff(): number {
  useNow(REFRESH_INTERVAL_MS);
  return (Math.ceil(useSync().getServerTime() / REFRESH_INTERVAL_MS) + 1) * REFRESH_INTERVAL_MS;
}
