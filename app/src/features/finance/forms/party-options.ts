import { involvesParty } from '@forum/core/features/finance/entry-rules';
import type { Party } from '@forum/core/features/finance/parties';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import type { Option } from '@/ui/option';

/** Returns the active members, and anyone else in the entry that is being corrected. */
export function listSelectablePeople(parties: readonly Party[], previous: LedgerEntry | undefined): Party[] {
  return parties.filter(
    ({ id, type }) => type === 'member' || (type !== 'kitty' && previous && involvesParty(previous, id)),
  );
}

export function toPartyOption({ id, name }: Party): Option<string> {
  return { value: id, label: name };
}
