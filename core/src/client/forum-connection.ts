import type { Membership } from '../features/accounts/routes';
import { createForumSealer, type ForumSealer } from '../features/forum/forum-sealer';
import type { Keyring } from '../keys/keyring';
import { openSyncClient } from '../sync/sync-client';
import type { SyncClient, SyncClientOptions } from '../sync/sync-client-types';

export interface ForumConnection {
  sync: SyncClient;
  sealer: ForumSealer;
}

/** Opens the member's replica from local storage, and starts connecting in the background. */
export async function openForumConnection(
  membership: Membership,
  keyring: Keyring,
  options: Omit<SyncClientOptions, 'sealer' | keyof Membership>,
): Promise<ForumConnection> {
  const { crypto, logError } = options.platform;
  const sealer = await createForumSealer({ crypto, keyring, ...membership }, options.storage, logError);
  return { sealer, sync: await openSyncClient({ ...options, ...membership, sealer }) };
}
