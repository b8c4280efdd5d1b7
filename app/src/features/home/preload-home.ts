import { countUnreadMessages } from '@forum/core/features/chat/unread';
import { readCheckIns } from '@forum/core/features/wellness/check-ins';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import { getPlainDate } from '@forum/core/time/plain-date';
import type { Device } from '@/device/device';

/**
 * Reads the paged rows that Home shows into the replica's cache. After the first render, each storage round trip would
 * wait behind other work. It never rejects: Home repeats these reads and shows their failure.
 */
export async function preloadHome(sync: SyncClient, { clock, localization }: Device): Promise<void> {
  const today = getPlainDate(clock.now(), localization.getTimeZone());
  await Promise.allSettled([countUnreadMessages(sync, sync.getServerTime()), readCheckIns(sync, today, 1)]);
}
