import { groupBy } from 'es-toolkit/array/groupBy';
import { addToBalances, getBalance, getNet, type Balances } from './balances';
import { involvesParty, isKittyCharge, listEntryPartyIds } from './entry-rules';
import { toMinorUnits, type MinorUnits } from './money/minor-units';
import { KITTY_ID, type EntryAmounts } from './tables';

export interface KittySummary {
  currency: string;
  /** Cash: what was paid in, minus what was paid out. */
  holdingsMinor: MinorUnits;
  /** What each party that is behind still has to pay in. */
  arrears: Balances;
}

function getCashFlow({ kind, paid, shares }: EntryAmounts): number {
  if (isKittyCharge(kind)) return 0;
  const received = kind === 'payment' ? (shares[KITTY_ID] ?? 0) : 0;
  return received - (paid[KITTY_ID] ?? 0);
}

/**
 * Settling up nets dues against other debts, so a member may clear them by paying someone else. A debt to the kitty
 * therefore never exceeds the member's whole debt, and a member who is settled has neither a debt nor a credit with it.
 */
function computeArrears(entries: readonly EntryAmounts[]): Balances {
  const balances = new Map<string, MinorUnits>();
  const debtsToKitty = new Map<string, MinorUnits>();
  for (const entry of entries) {
    addToBalances(balances, entry);
    for (const partyId of listEntryPartyIds(entry)) {
      const wholeDebt = -getBalance(balances, partyId);
      const charge = involvesParty(entry, KITTY_ID) ? -getNet(entry, partyId) : 0;
      const debt = Math.min(getBalance(debtsToKitty, partyId) + charge, Math.max(wholeDebt, 0));
      debtsToKitty.set(partyId, toMinorUnits(wholeDebt === 0 ? 0 : debt));
    }
  }
  return new Map([...debtsToKitty].filter(([partyId, debt]) => partyId !== KITTY_ID && debt > 0));
}

/** Returns one summary per currency in which the kitty is used. `entries` are the current ones, in date order. */
export function summarizeKitty(entries: readonly EntryAmounts[]): KittySummary[] {
  return Object.entries(groupBy(entries, ({ currency }) => currency))
    .filter(([, currencyEntries]) => currencyEntries.some((entry) => involvesParty(entry, KITTY_ID)))
    .map(([currency, currencyEntries]) => ({
      currency,
      holdingsMinor: toMinorUnits(currencyEntries.reduce((total, entry) => total + getCashFlow(entry), 0)),
      arrears: computeArrears(currencyEntries),
    }));
}
