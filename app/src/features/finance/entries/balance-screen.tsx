import { getBalance, getNet } from '@forum/core/features/finance/balances';
import { formatSignedMoney } from '@forum/core/features/finance/money/format-money';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { FigureCard } from '../figure-card';
import { BACK_TO_FINANCE } from '../links';
import { useLedger } from '../use-ledger';
import { EntryList } from './entry-list';

function describeBalance(balance: number): string {
  if (balance === 0) return 'Settled';
  return balance > 0 ? 'To receive' : 'To pay';
}

/** The entries that make up one party's balance in one currency. */
export function BalanceScreen(): ReactElement {
  const { partyId, ...params } = useLocalSearchParams<{ partyId: string; currency?: string }>();
  const { entries, summaries, mainCurrency, getName } = useLedger();
  const summary = summaries.find(({ currency }) => currency === params.currency) ?? summaries[0];
  const currency = summary?.currency ?? mainCurrency;
  const balance = getBalance(summary?.balances, partyId);
  const partyEntries = useMemo(
    () => entries.filter((entry) => entry.currency === currency && getNet(entry, partyId) !== 0),
    [entries, currency, partyId],
  );
  const currencySelect = summaries.length > 1 && (
    <Select
      label="Currency"
      variant="text"
      options={summaries.map((option) => ({ value: option.currency, label: option.currency }))}
      value={currency}
      onChange={(selectedCurrency) => router.setParams({ currency: selectedCurrency })}
    />
  );
  return (
    <Screen
      title={getName(partyId)}
      documentTitle="Balance"
      back={BACK_TO_FINANCE}
      actions={currencySelect}
      scroll={false}
      gap="lg"
    >
      <FigureCard
        label="Balance"
        figures={[{ text: formatSignedMoney(balance, currency), caption: describeBalance(balance) }]}
      />
      <EntryList
        entries={partyEntries}
        balancePartyId={partyId}
        emptyState={
          <EmptyState title="No entries" message={`Expenses and payments in ${currency} will appear here.`} />
        }
      />
    </Screen>
  );
}
