import { getNet } from '@forum/core/features/finance/balances';
import { formatSignedAmount } from '@forum/core/features/finance/money/format-money';
import type { LedgerEntry } from '@forum/core/features/finance/tables';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { Stack } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PendingMarker } from '@/ui/pending-marker';
import { Text } from '@/ui/text';
import { BalanceText, MoneyText } from '../amount-text';
import { getEntrySubtitle, getEntryTitle } from './entry-text';

interface EntryRowProps {
  entry: LedgerEntry;
  getName: (partyId: string) => string;
  dateLabel: string;
  /** Shows the effect on this party's balance instead of the amount. */
  balancePartyId?: string;
}

export function EntryRow({ entry, getName, dateLabel, balancePartyId }: EntryRowProps): ReactElement {
  const { amountMinor, currency } = entry;
  const isVoided = entry.status === 'voided';
  const tone = isVoided ? 'muted' : 'text';
  const ownNet = getNet(entry, useSync().memberId);
  const showsOwnNet = ownNet !== 0 && entry.kind !== 'payment' && !isVoided;
  return (
    <PendingMarker pending={entry.pending}>
      <ListRow
        title={getEntryTitle(entry, getName)}
        subtitle={(isVoided ? 'Voided · ' : '') + getEntrySubtitle(entry, getName, dateLabel)}
        tone={tone}
        numberOfLines={2}
        trailing={
          balancePartyId === undefined ? (
            <Stack align="end" gap="xxs">
              <MoneyText minor={amountMinor} currency={currency} tone={tone} strikethrough={isVoided} />
              {showsOwnNet && (
                <Text variant="caption" tone="muted" tabular>
                  You {formatSignedAmount(ownNet, currency)}
                </Text>
              )}
            </Stack>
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
