import { evictDeletedFiles } from '@forum/core/features/media/part-cache';
import { mediaItems } from '@forum/core/features/media/tables';
import { debounce } from 'es-toolkit/function/debounce';
import { useEffect } from 'react';
import { useClient } from '@/data/client-context';
import { useSync } from '@/data/sync-context';

const EVICTION_DELAY_MS = 3000;

/** Removes cached thumbnails and photos from the device once their rows are gone. */
export function MediaCacheTask(): null {
  const { session } = useClient();
  const sync = useSync();

  useEffect(() => {
    const scheduleEviction = debounce(() => {
      evictDeletedFiles(session, sync).catch((error: unknown) =>
        session.platform.logError('Failed to evict deleted media', error),
      );
    }, EVICTION_DELAY_MS);
    scheduleEviction();
    const unsubscribe = sync.subscribeToTable(mediaItems, scheduleEviction);
    return () => {
      unsubscribe();
      scheduleEviction.cancel();
    };
  }, [session, sync]);

  return null;
}
