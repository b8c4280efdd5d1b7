import { groupBy } from 'es-toolkit/array/groupBy';
import { union } from 'es-toolkit/array/union';
import { formatDate } from '../../time/format';
import { formatMoney } from './money/format-money';
import type { EntryContent, LedgerEntry } from './tables';

type Revision = EntryContent & Pick<LedgerEntry, 'receiptId'>;

function formatShare({ shares, currency }: Revision, partyId: string): string {
  const share = shares[partyId];
  return share === undefined ? '' : formatMoney(share, currency);
}

function describeReceiptChange(before: Revision, after: Revision): string {
  if (before.receiptId === after.receiptId) return '';
  if (after.receiptId === null) return 'removed';
  return before.receiptId === null ? 'added' : 'replaced';
}

/** Returns one line per change, such as "Amount: $90.00 → $96.00". Shares that changed alike share a line. */
export function listEntryChanges(before: Revision, after: Revision, getName: (partyId: string) => string): string[] {
  function describeChange(format: (revision: Revision) => string): string {
    return format(before) === format(after) ? '' : `${format(before) || 'none'} → ${format(after) || 'none'}`;
  }
  const joinNames = (partyIds: string[]): string => partyIds.map(getName).sort().join(', ');

  const sharerIds = union(Object.keys(before.shares), Object.keys(after.shares));
  const sharerIdsByChange = groupBy(sharerIds, (id) => describeChange((revision) => formatShare(revision, id)));
  const shareChanges = Object.entries(sharerIdsByChange).map(([change, ids]) => [`Share of ${joinNames(ids)}`, change]);
  const recipientChange = ['Paid to', describeChange(({ shares }) => joinNames(Object.keys(shares)))];

  return [
    ['Description', describeChange(({ description }) => description)],
    ['Amount', describeChange(({ amountMinor, currency }) => formatMoney(amountMinor, currency))],
    ['Date', describeChange(({ date }) => formatDate(date))],
    ['Paid by', describeChange(({ paid }) => joinNames(Object.keys(paid)))],
    ...(after.kind === 'payment' ? [recipientChange] : shareChanges),
    ['Receipt', describeReceiptChange(before, after)],
  ]
    .filter(([, change]) => change !== '')
    .map(([label, change]) => `${label}: ${change}`);
}
