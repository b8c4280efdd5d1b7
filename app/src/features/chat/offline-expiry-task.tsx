import { evictExpiredMessages } from '@forum/core/features/chat/offline-expiry';
import { threadSettings } from '@forum/core/features/chat/tables';
import { useEffect, useRef, type ReactElement } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useNow } from '@/data/use-now';
import { useRows } from '@/data/use-rows';
import { useDevice } from '@/device/device-context';

function EvictionTimer(): null {
  const sync = useSync();
  const { logError } = useDevice();
  const now = useNow();
  const nextExpiryTime = useRef(0);

  useEffect(() => {
    const serverTime = sync.getServerTime();
    if (serverTime < nextExpiryTime.current) return;
    evictExpiredMessages(sync, serverTime).then(
      (expiryTime) => (nextExpiryTime.current = expiryTime),
      (error: unknown) => logError('Failed to evict expired messages', error),
    );
  }, [sync, logError, now]);

  return null;
}

/** Erases disappearing messages on time while the server's deletions cannot reach this device. */
export function OfflineExpiryTask(): ReactElement | null {
  const isDisconnected = useSyncStatus(({ connection }) => connection === 'offline' || connection === 'outdated');
  const hasUsedRetention = useRows(threadSettings).length > 0;
  return isDisconnected && hasUsedRetention ? <EvictionTimer /> : null;
}
