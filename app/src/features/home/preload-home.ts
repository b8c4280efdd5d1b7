import type { SyncClient } from '@forum/core/sync/sync-client-types';
import type { Device } from '@/device/device';
import { unreadCountQuery } from '@/features/chat/unread-badge';
import { todayCheckInQuery } from '@/features/wellness/check-in-card';

/** Reads what Home shows from paged tables. It never rejects: Home repeats these reads and shows their failure. */
export async function preloadHome(sync: SyncClient, device: Device): Promise<void> {
  await Promise.allSettled([unreadCountQuery, todayCheckInQuery].map((query) => query.loadResult(sync, device)));
}
