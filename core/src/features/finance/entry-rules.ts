import { findAmountProblem } from './money/amount-limits';
import { findSplitProblem } from './split';
import { KITTY_ID, type EntryAmounts, type EntryKind, type LedgerEntry } from './tables';

type EntryParties = Pick<EntryAmounts, 'paid' | 'shares'>;

export interface LedgerActor {
  memberId: string;
  /** Whether the member is the Treasurer or the Moderator. */
  isOfficer: boolean;
}

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_PEOPLE = 100;

export const ENTRY_KIND_LABELS: Record<EntryKind, string> = {
  expense: 'Expense',
  payment: 'Payment',
  dues: 'Dues',
  fine: 'Fine',
};

export function listEntryPartyIds({ paid, shares }: EntryParties): string[] {
  return [...Object.keys(paid), ...Object.keys(shares).filter((partyId) => !Object.hasOwn(paid, partyId))];
}

export function involvesParty({ paid, shares }: EntryParties, partyId: string): boolean {
  return Object.hasOwn(paid, partyId) || Object.hasOwn(shares, partyId);
}

export function isKittyCharge(kind: EntryKind): boolean {
  return kind === 'dues' || kind === 'fine';
}

function findPartyProblem(entry: EntryAmounts): string | undefined {
  const payerIds = Object.keys(entry.paid);
  const sharerIds = Object.keys(entry.shares);
  if (entry.kind === 'payment' && (payerIds.length !== 1 || sharerIds.length !== 1 || payerIds[0] === sharerIds[0])) {
    return 'A payment goes from one person to another.';
  }
  if (isKittyCharge(entry.kind) && (payerIds.some((id) => id !== KITTY_ID) || sharerIds.includes(KITTY_ID))) {
    return 'Dues and fines are owed by members to the kitty.';
  }
  return undefined;
}

/** Returns why the ledger cannot hold `entry`. */
export function findEntryProblem(entry: EntryAmounts): string | undefined {
  const { amountMinor, currency, paid, shares } = entry;
  return (
    findAmountProblem(amountMinor, currency) ??
    findSplitProblem(amountMinor, paid, currency) ??
    findSplitProblem(amountMinor, shares, currency) ??
    findPartyProblem(entry)
  );
}

export function canRecordPayment({ memberId, isOfficer }: LedgerActor, partyIds: readonly string[]): boolean {
  return isOfficer || partyIds.includes(memberId);
}

export function canChangeEntry({ memberId, isOfficer }: LedgerActor, entry: Pick<LedgerEntry, 'authorId'>): boolean {
  return isOfficer || entry.authorId === memberId;
}
