import { sortByDate } from '@forum/core/features/finance/balances';
import { involvesParty, type LedgerActor } from '@forum/core/features/finance/entry-rules';
import { summarizeLedger, type CurrencySummary } from '@forum/core/features/finance/ledger-summary';
import { KITTY_ID, ledgerEntries, type LedgerEntry } from '@forum/core/features/finance/tables';
import { useMemo } from 'react';
import { useSync } from '@/data/sync-context';
import { useIsModerator } from '@/data/use-forum';
import { useRows } from '@/data/use-rows';
import { useTreasurerId } from '@/features/meetings/roles/use-treasurer-id';
import { useParties, type Parties } from './use-parties';

export interface Ledger extends Parties {
  /** The entries that count, in date order. */
  entries: readonly LedgerEntry[];
  summaries: readonly CurrencySummary[];
  /** The most used currency. */
  mainCurrency: string;
  hasKitty: boolean;
}

const EMPTY_SUMMARY: CurrencySummary = { currency: 'USD', balances: new Map(), transfers: [] };

export function useLedger(): Ledger {
  const parties = useParties();
  const currentRows = useRows(ledgerEntries, { status: 'current' });
  return useMemo(() => {
    const [mainSummary = EMPTY_SUMMARY, ...otherSummaries] = summarizeLedger(currentRows, parties.partyIds);
    return {
      ...parties,
      entries: sortByDate(currentRows),
      summaries: [mainSummary, ...otherSummaries],
      mainCurrency: mainSummary.currency,
      hasKitty: currentRows.some((entry) => involvesParty(entry, KITTY_ID)),
    };
  }, [parties, currentRows]);
}

export function useLedgerActor(): LedgerActor {
  const { memberId } = useSync();
  const isModerator = useIsModerator();
  const isTreasurer = useTreasurerId() === memberId;
  return { memberId, isOfficer: isModerator || isTreasurer };
}
