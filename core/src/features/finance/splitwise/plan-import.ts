import { sumBy } from 'es-toolkit/math/sumBy';
import { deriveId } from '../../../sync/ids';
import { toMinorUnits } from '../money/minor-units';
import { splitEqually } from '../split';
import type { AmountsByParty, EntryContent } from '../tables';
import { normalizePersonName, stripRemovedSuffix } from './match-people';
import type { SplitwiseEntry, SplitwiseFile } from './read-splitwise';

type IdentifiedEntry = SplitwiseEntry & { id: string };

type ImportedEntry = EntryContent & Pick<IdentifiedEntry, 'id' | 'kind'>;

export interface ImportPlan {
  people: string[];
  newEntries: IdentifiedEntry[];
  /** Rows that an earlier import added. */
  duplicateCount: number;
  /** Rows whose nets are all zero. They name no payer and change no balance, so they are left out. */
  neutralCount: number;
}

/**
 * Derives each id from the row's date and the people's amounts, numbering identical rows. The description is excluded:
 * the server can recompute a derived id, and could otherwise confirm a guess of it.
 */
function identifyEntries({ people, entries }: SplitwiseFile, forumId: string): IdentifiedEntry[] {
  const names = people.map(normalizePersonName);
  const occurrenceCounts = new Map<string, number>();
  return entries.map((entry) => {
    const namedNets = entry.nets.flatMap((net, index) => (net === 0 ? [] : [`${names[index]}:${net}`])).sort();
    const fingerprint = [entry.date, entry.currency, entry.amountMinor, ...namedNets].join('|');
    const occurrence = occurrenceCounts.get(fingerprint) ?? 0;
    occurrenceCounts.set(fingerprint, occurrence + 1);
    return { ...entry, id: deriveId('splitwise', forumId, fingerprint, occurrence) };
  });
}

/** Selects the rows of `file` that the ledger lacks. `ledgerRows` includes replaced and voided revisions. */
export function planImport(file: SplitwiseFile, forumId: string, ledgerRows: readonly { id: string }[]): ImportPlan {
  const existingIds = new Set(ledgerRows.map(({ id }) => id));
  const entries = identifyEntries(file, forumId).filter(({ nets }) => nets.some((net) => net !== 0));
  const newEntries = entries.filter(({ id }) => !existingIds.has(id));
  return {
    people: file.people,
    newEntries,
    duplicateCount: entries.length - newEntries.length,
    neutralCount: file.entries.length - entries.length,
  };
}

/**
 * Reconstructs who paid and who shared. With several payers the file does not say how their own part was divided: it is
 * split equally, which leaves every net unchanged.
 */
function toImportedEntry(entry: IdentifiedEntry, partyIds: readonly string[]): ImportedEntry {
  const { id, date, description, currency, amountMinor, nets } = entry;
  const parties = partyIds.map((partyId, index) => ({ partyId, net: nets[index] ?? 0 }));
  const creditors = parties.filter(({ net }) => net > 0);
  const debtors = parties.filter(({ net }) => net < 0);
  const ownPart = toMinorUnits(amountMinor - sumBy(creditors, ({ net }) => net));
  const creditorIds = creditors.map(({ partyId }) => partyId);

  const shares: AmountsByParty = ownPart === 0 ? {} : splitEqually(ownPart, creditorIds);
  const paid: AmountsByParty = {};
  for (const { partyId, net } of creditors) paid[partyId] = toMinorUnits(net + (shares[partyId] ?? 0));
  for (const { partyId, net } of debtors) shares[partyId] = toMinorUnits(-net);

  const isTransfer = ownPart === 0 && creditors.length === 1 && debtors.length === 1;
  return { id, kind: isTransfer ? entry.kind : 'expense', date, description, currency, amountMinor, paid, shares };
}

/** Returns the arguments of `importLedger`. `partyIds` holds a distinct party per person, or `null` for a new guest. */
export function buildImportArgs(
  plan: ImportPlan,
  partyIds: readonly (string | null)[],
  generateId: () => string,
): { guests: { id: string; name: string }[]; entries: ImportedEntry[] } {
  const parties = plan.people.map((name, index) => ({
    id: partyIds[index] ?? generateId(),
    name: stripRemovedSuffix(name),
  }));
  const resolvedIds = parties.map(({ id }) => id);
  if (new Set(resolvedIds).size < resolvedIds.length) throw new Error('buildImportArgs requires distinct partyIds');
  return {
    guests: parties.filter(({ id }) => !partyIds.includes(id)),
    entries: plan.newEntries.map((entry) => toImportedEntry(entry, resolvedIds)),
  };
}
