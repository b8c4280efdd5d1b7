import { listMemberBalances, type Debt, type MemberBalance } from '@forum/core/features/finance/member-balances';
import { formatSignedMoney } from '@forum/core/features/finance/money/format-money';
import { toMinorUnits } from '@forum/core/features/finance/money/minor-units';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { FigureCard } from '../figure-card';
import type { Ledger } from '../use-ledger';

function describeParties(debts: readonly Debt[]): string {
  const names = debts.filter(({ party }) => party.type !== 'kitty').map(({ party }) => party.shortName);
  if (names.length === 0) return 'the kitty';
  const memberText = names.length === 1 ? names.join() : `${names.length} members`;
  return names.length === debts.length ? memberText : `${memberText}\nand the kitty`;
}

function describeBalance({ balanceMinor, owesTo, owedBy }: MemberBalance): string {
  return balanceMinor > 0 ? `Owed to you\nby ${describeParties(owedBy)}` : `You owe\n${describeParties(owesTo)}`;
}

export function OwnBalanceCard({ ledger }: { ledger: Ledger }): ReactElement {
  const figures = listMemberBalances(ledger, useSync().memberId).map((balance) => ({
    text: formatSignedMoney(balance.balanceMinor, balance.currency),
    caption: describeBalance(balance),
  }));
  const settledFigure = {
    text: formatSignedMoney(toMinorUnits(0), ledger.mainCurrency),
    caption: 'You are\nsettled up',
  };
  return <FigureCard label="Your balance" figures={figures.length > 0 ? figures : [settledFigure]} />;
}
