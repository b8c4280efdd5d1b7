import { readMemberBalances, type MemberBalance } from '@forum/core/features/finance/member-balances';
import { formatMoney } from '@forum/core/features/finance/money/format-money';
import { ledgerEntries } from '@forum/core/features/finance/tables';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useTableQuery } from '@/data/use-table-query';
import { Notice } from '@/ui/notice';

function describeDebts({ currency, owesTo, owedBy }: MemberBalance): string[] {
  return [
    ...owesTo.map(({ party, amountMinor }) => `You owe ${party.name} ${formatMoney(amountMinor, currency)}.`),
    ...owedBy.map(({ party, amountMinor }) => `${party.name} owes you ${formatMoney(amountMinor, currency)}.`),
  ];
}

/** Tells a member who is about to leave what is unsettled. It does not stop them. */
export function BalanceNotice(): ReactElement | null {
  const sync = useSync();
  const readBalances = useCallback(() => readMemberBalances(sync), [sync]);
  const balances = useTableQuery(ledgerEntries, readBalances) ?? [];
  if (balances.length === 0) return null;
  const message = [...balances.flatMap(describeDebts), 'This stays on the books after you leave.'].join(' ');
  return <Notice tone="warning" icon={Wallet} title="You have a balance" message={message} />;
}
