import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { unreadCountQuery } from '@/features/chat/unread-badge';
import { latestCheckInsQuery } from '@/features/wellness/check-in-card';

/** Reads what Home shows from paged tables. It never rejects: Home repeats these reads and shows their failure. */
export async function preloadHome(sync: SyncClient): Promise<void> {
  await Promise.allSettled([unreadCountQuery, latestCheckInsQuery].map((query) => query.loadResult(sync)));
}
