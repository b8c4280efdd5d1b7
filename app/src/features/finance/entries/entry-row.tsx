import { getNet } from '@forum/core/features/finance/balances';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import type { ReactElement } from 'react';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { BalanceText, MoneyText } from '../amount-text';
import { getEntrySubtitle, getEntryTitle } from './entry-text';

interface EntryRowProps {
  entry: LedgerEntry;
  getName: (partyId: string) => string;
  today: string;
  /** Shows the effect on this party's balance instead of the amount. */
  balancePartyId?: string;
}

export function EntryRow({ entry, getName, today, balancePartyId }: EntryRowProps): ReactElement {
  const { amountMinor, currency } = entry;
  const isVoided = entry.status === 'voided';
  const tone = isVoided ? 'muted' : 'text';
  return (
    <PendingMarker pending={entry.pending}>
      <ListRow
        title={getEntryTitle(entry, getName)}
        subtitle={(isVoided ? 'Voided · ' : '') + getEntrySubtitle(entry, getName, today)}
        tone={tone}
        numberOfLines={2}
        trailing={
          balancePartyId === undefined ? (
            <MoneyText minor={amountMinor} currency={currency} tone={tone} strikethrough={isVoided} />
          ) : (
            <BalanceText minor={getNet(entry, balancePartyId)} currency={currency} />
          )
        }
        href={`/finance/${entry.originalId}`}
        chevron={false}
      />
    </PendingMarker>
  );
}
