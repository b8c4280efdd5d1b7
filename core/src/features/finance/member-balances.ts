import type { SyncClient } from '../../sync/sync-client-types';
import { getBalance } from './balances';
import { summarizeLedger, type CurrencySummary } from './ledger-summary';
import type { MinorUnits } from './money/minor-units';
import type { Party } from './parties';
import { readLedger } from './read-ledger';

export interface Debt {
  /** The other side: a member, a former member, a guest or the kitty. */
  party: Party;
  amountMinor: MinorUnits;
}

export interface MemberBalance {
  currency: string;
  /** Positive if the member is owed money. Never zero. */
  balanceMinor: MinorUnits;
  /** Whom the member pays, by the settle-up suggestions. */
  owesTo: Debt[];
  /** Who pays the member. */
  owedBy: Debt[];
}

/** Returns the member's balance in each currency in which they are not settled. */
export function listMemberBalances(
  { summaries, parties }: { summaries: readonly CurrencySummary[]; parties: readonly Party[] },
  memberId: string,
): MemberBalance[] {
  const toDebts = (partyId: string, amountMinor: MinorUnits): Debt[] =>
    parties.filter(({ id }) => id === partyId).map((party) => ({ party, amountMinor }));
  return summaries
    .map(({ currency, balances, transfers }) => ({
      currency,
      balanceMinor: getBalance(balances, memberId),
      owesTo: transfers.flatMap(({ fromId, toId, amountMinor }) =>
        fromId === memberId ? toDebts(toId, amountMinor) : [],
      ),
      owedBy: transfers.flatMap(({ fromId, toId, amountMinor }) =>
        toId === memberId ? toDebts(fromId, amountMinor) : [],
      ),
    }))
    .filter(({ balanceMinor }) => balanceMinor !== 0);
}

/** `listMemberBalances` for other features. It reads the device's replica, so it works offline. */
export async function readMemberBalances(sync: SyncClient, memberId = sync.memberId): Promise<MemberBalance[]> {
  const { parties, entries } = await readLedger(sync);
  const partyIds = parties.map(({ id }) => id);
  return listMemberBalances({ summaries: summarizeLedger(entries, partyIds), parties }, memberId);
}
