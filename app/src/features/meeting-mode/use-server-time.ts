import { useSyncExternalStore } from 'react';
import { useSync } from '@/data/sync-context';

/** Short enough for the seconds on two devices to change together. */
const POLL_INTERVAL_MS = 100;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Returns `select` of the server's time in milliseconds. The component renders again only when the result changes. */
export function useServerTime<Value extends boolean | number | string>(select: (time: number) => Value): Value {
  const sync = useSync();
  return useSyncExternalStore(subscribeToTicks, () => select(sync.getServerTime()));
}
