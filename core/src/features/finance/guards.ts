import type { CommandContext } from '../../sync/command';
import { RefusalError, refuseUnless } from '../../sync/errors';
import { isModerator, requireRow } from '../../sync/guards';
import { members } from '../../sync/system-tables';
import type { ReadableRow } from '../../sync/table';
import { readTreasurerId } from '../meetings/roles/treasurer';
import { canChangeEntry, findEntryProblem, listEntryPartyIds, type LedgerActor } from './entry-rules';
import { listPartyIds } from './parties';
import { ledgerEntries, ledgerGuests, type EntryAmounts } from './tables';

export async function readLedgerActor(context: CommandContext): Promise<LedgerActor> {
  const memberId = context.actor.id;
  return { memberId, isOfficer: isModerator(context) || (await readTreasurerId(context)) === memberId };
}

/** `action` completes "Only the Treasurer or the Moderator can …". */
export async function requireOfficer(context: CommandContext, action: string): Promise<void> {
  const { isOfficer } = await readLedgerActor(context);
  refuseUnless(isOfficer, `Only the Treasurer or the Moderator can ${action}.`);
}

/** Former members are valid parties, because their balances stay payable. */
export async function requireValidEntries(
  { read }: CommandContext,
  entries: readonly EntryAmounts[],
  newGuests: readonly { id: string }[] = [],
): Promise<void> {
  const guests = [...(await read.listRows(ledgerGuests)), ...newGuests];
  const partyIds = new Set(listPartyIds(await read.listRows(members), guests));
  for (const entry of entries) {
    const problem = findEntryProblem(entry);
    if (problem !== undefined) throw new RefusalError(problem);
    const hasKnownParties = listEntryPartyIds(entry).every((partyId) => partyIds.has(partyId));
    refuseUnless(hasKnownParties, 'Someone in this entry is not in the forum.');
  }
}

/** Returns the revision `id` if it is the current one and the actor may correct or void it. */
export async function requireChangeableEntry(
  context: CommandContext,
  id: string,
): Promise<ReadableRow<typeof ledgerEntries>> {
  const entry = await requireRow(context, ledgerEntries, id);
  refuseUnless(
    canChangeEntry(await readLedgerActor(context), entry),
    'Only the Treasurer, the Moderator or whoever entered it can change an entry.',
  );
  refuseUnless(entry.status !== 'voided', 'This entry has been voided.');
  refuseUnless(entry.status === 'current', 'Someone corrected this entry first. Open it to see their version.');
  return entry;
}
