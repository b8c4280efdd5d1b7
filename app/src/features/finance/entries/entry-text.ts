import { joinNames } from '@forum/core/features/forum/member-name';
import { ENTRY_KIND_LABELS } from '@forum/core/features/finance/entry-rules';
import { KITTY_ID, type AmountsByParty, type EntryContent } from '@forum/core/features/finance/tables';

type GetName = (partyId: string) => string;

function joinPartyNames(amounts: AmountsByParty, getName: GetName): string {
  return joinNames(Object.keys(amounts).map(getName).sort());
}

function describeSharers({ kind, shares }: EntryContent, getName: GetName): string {
  const sharerCount = Object.keys(shares).length;
  if (kind !== 'expense') return sharerCount === 1 ? joinPartyNames(shares, getName) : `${sharerCount} members`;
  if (KITTY_ID in shares) return 'Forum cost';
  return sharerCount === 1 ? `For ${joinPartyNames(shares, getName)}` : `Split ${sharerCount} ways`;
}

export function getEntryTitle({ kind, description, paid, shares }: EntryContent, getName: GetName): string {
  if (kind !== 'payment') return description || ENTRY_KIND_LABELS[kind];
  return `${joinPartyNames(paid, getName)} paid ${KITTY_ID in shares ? 'the kitty' : joinPartyNames(shares, getName)}`;
}

/** Returns "Idris paid · Jan 8 · Split 8 ways". */
export function getEntrySubtitle(entry: EntryContent, getName: GetName, dateLabel: string): string {
  if (entry.kind === 'payment') return ['Payment', dateLabel, entry.description].filter(Boolean).join(' · ');
  const origin =
    entry.kind === 'expense' ? `${joinPartyNames(entry.paid, getName)} paid` : ENTRY_KIND_LABELS[entry.kind];
  return [origin, dateLabel, describeSharers(entry, getName)].join(' · ');
}
