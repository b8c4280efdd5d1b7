import { union } from 'es-toolkit/array';
import { formatDate } from '../../time/format';
import { formatMoney } from './money/format-money';
import type { EntryContent } from './tables';

export interface EntryChange {
  label: string;
  before: string;
  after: string;
}

/** Lists what a correction changed, in the members' words. */
export function listEntryChanges(
  before: EntryContent,
  after: EntryContent,
  getPartyName: (partyId: string) => string,
): EntryChange[] {
  const compare = (label: string, describe: (entry: EntryContent) => string): EntryChange => ({
    label,
    before: describe(before) || 'none',
    after: describe(after) || 'none',
  });
  const joinNames = (amounts: object): string => Object.keys(amounts).map(getPartyName).sort().join(', ');
  const compareShare = (partyId: string): EntryChange =>
    compare(`Share of ${getPartyName(partyId)}`, ({ shares, currency }) => {
      const share = shares[partyId];
      return share === undefined ? '' : formatMoney(share, currency);
    });

  return [
    compare('Description', ({ description }) => description),
    compare('Amount', ({ amountMinor, currency }) => formatMoney(amountMinor, currency)),
    compare('Date', ({ date }) => formatDate(date)),
    compare('Paid by', ({ paid }) => joinNames(paid)),
    ...(after.kind === 'payment'
      ? [compare('Paid to', ({ shares }) => joinNames(shares))]
      : union(Object.keys(before.shares), Object.keys(after.shares)).map(compareShare)),
  ].filter((change) => change.before !== change.after);
}
