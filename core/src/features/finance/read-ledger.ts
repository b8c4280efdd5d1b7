import type { SyncClient } from '../../sync/sync-client-types';
import { forums, members } from '../../sync/system-tables';
import { listParties, type Party } from './parties';
import { ledgerEntries, ledgerGuests, type LedgerEntry } from './tables';

/** Returns the parties and the entries that count, from the device's replica. */
export async function readLedger(sync: SyncClient): Promise<{ parties: Party[]; entries: readonly LedgerEntry[] }> {
  const [forum, allMembers, guests, entries] = await Promise.all([
    sync.getRow(forums, sync.forumId),
    sync.listRows(members),
    sync.listRows(ledgerGuests),
    sync.listRows(ledgerEntries, { status: 'current' }),
  ]);
  if (!forum) throw new Error('readLedger requires a replica that has its snapshot');
  return { parties: listParties(allMembers, guests, forum.timeZone), entries };
}
