import { countBy } from 'es-toolkit/array/countBy';
import { computeBalances, type Balances } from './balances';
import { suggestTransfers, type Transfer } from './settle-up';
import type { EntryAmounts } from './tables';

export interface CurrencySummary {
  currency: string;
  balances: Balances;
  /** The settle-up suggestions. Empty if everyone is settled. */
  transfers: Transfer[];
}

/** Returns one summary per currency of `entries`, the most used currency first. */
export function summarizeLedger(entries: readonly EntryAmounts[], partyIds: readonly string[]): CurrencySummary[] {
  const entryCounts = countBy(entries, ({ currency }) => currency);
  return [...computeBalances(entries)]
    .map(([currency, balances]) => ({ currency, balances, transfers: suggestTransfers(currency, balances, partyIds) }))
    .sort((first, second) => (entryCounts[second.currency] ?? 0) - (entryCounts[first.currency] ?? 0));
}
