import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import type { Balances } from './balances';
import { toMinorUnits, type MinorUnits } from './money/minor-units';
import type { EntryAmounts } from './tables';

export interface Transfer {
  fromId: string;
  toId: string;
  currency: string;
  amountMinor: MinorUnits;
}

/** Repeatedly matches the largest debtor with the largest creditor. The order of `partyIds` breaks ties. */
export function suggestTransfers(currency: string, balances: Balances, partyIds: readonly string[]): Transfer[] {
  const accounts = partyIds.map((id) => ({ id, balance: Number(balances.get(id) ?? 0) }));
  const transfers: Transfer[] = [];
  while (true) {
    const debtor = minBy(accounts, ({ balance }) => balance);
    const creditor = maxBy(accounts, ({ balance }) => balance);
    if (!debtor || !creditor || debtor.balance >= 0 || creditor.balance <= 0) return transfers;
    const amountMinor = toMinorUnits(Math.min(-debtor.balance, creditor.balance));
    debtor.balance += amountMinor;
    creditor.balance -= amountMinor;
    transfers.push({ fromId: debtor.id, toId: creditor.id, currency, amountMinor });
  }
}

export function toPaymentAmounts({ fromId, toId, currency, amountMinor }: Transfer): EntryAmounts {
  return { kind: 'payment', currency, amountMinor, paid: { [fromId]: amountMinor }, shares: { [toId]: amountMinor } };
}
