import { useEffect } from 'react';
import { useSyncStatus } from '@/data/sync-context';

/** Asks the browser not to evict this site's storage. Firefox prompts, so it waits until there is work to lose. */
export function StoragePersistenceRequest(): null {
  const hasOfflineWork = useSyncStatus((status) => status.connection === 'offline' && status.pendingCount > 0);
  useEffect(() => {
    if (hasOfflineWork) void navigator.storage.persist();
  }, [hasOfflineWork]);
  return null;
}
