import { toMinorUnits, type MinorUnits } from './money/minor-units';
import type { EntryAmounts, LedgerEntry } from './tables';

/** The balances of one currency, by party id. A positive balance is owed to the party. */
export type Balances = ReadonlyMap<string, MinorUnits>;

/** Returns a copy of `rows` in date order. Rows of one date keep their order. */
export function sortByDate<Entry extends Pick<LedgerEntry, 'date'>>(rows: readonly Entry[]): Entry[] {
  return [...rows].sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));
}

/** Returns what the party paid in `entry`, minus its share. */
export function getNet({ paid, shares }: EntryAmounts, partyId: string): MinorUnits {
  return toMinorUnits((paid[partyId] ?? 0) - (shares[partyId] ?? 0));
}

export function getBalance(balances: Balances | undefined, partyId: string): MinorUnits {
  return balances?.get(partyId) ?? toMinorUnits(0);
}

export function addToBalances(balances: Map<string, MinorUnits>, { paid, shares }: EntryAmounts): void {
  for (const [partyId, minor] of Object.entries(paid)) {
    balances.set(partyId, toMinorUnits(getBalance(balances, partyId) + minor));
  }
  for (const [partyId, minor] of Object.entries(shares)) {
    balances.set(partyId, toMinorUnits(getBalance(balances, partyId) - minor));
  }
}

/** Returns the balances by currency. Pass only entries whose status is `'current'`. */
export function computeBalances(entries: readonly EntryAmounts[]): Map<string, Balances> {
  const balancesByCurrency = new Map<string, Map<string, MinorUnits>>();
  for (const entry of entries) {
    const balances = balancesByCurrency.get(entry.currency) ?? new Map<string, MinorUnits>();
    balancesByCurrency.set(entry.currency, balances);
    addToBalances(balances, entry);
  }
  return balancesByCurrency;
}
