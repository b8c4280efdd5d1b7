import { ledgerEntries } from '@forum/core/features/finance/tables';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { Columns, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { EmptyLedger } from '../empty-ledger';
import { RecentEntries } from '../entries/recent-entries';
import { useLedger, useLedgerActor } from '../use-ledger';
import { BalanceSections } from './balance-sections';
import { KittyCard } from './kitty-card';
import { OwnBalanceCard } from './own-balance-card';
import { SettleUpSection } from './settle-up-section';
import { TreasurerTools } from './treasurer-tools';

function FinanceOverview(): ReactElement {
  const ledger = useLedger();
  const { isOfficer } = useLedgerActor();
  const isLaptop = useIsLaptop();
  const isEmpty = useRows(ledgerEntries).length === 0;
  return (
    <Columns gap={isLaptop ? 'huge' : 'xxl'} stackOnPhone>
      {isEmpty ? (
        <EmptyLedger />
      ) : (
        <Stack gap="xxl">
          <OwnBalanceCard ledger={ledger} />
          <BalanceSections ledger={ledger} />
          <SettleUpSection ledger={ledger} />
        </Stack>
      )}
      {(isOfficer || !isEmpty) && (
        <Stack gap="xxl">
          {ledger.hasKitty && <KittyCard ledger={ledger} />}
          {!isEmpty && (
            <RecentEntries title="Expenses and payments" entries={ledger.entries} seeAllHref="/finance/entries" />
          )}
          {isOfficer && <TreasurerTools />}
        </Stack>
      )}
    </Columns>
  );
}

export function FinanceScreen(): ReactElement {
  const isLaptop = useIsLaptop();
  return (
    <Screen
      title="Finance"
      back={{ label: 'Home', href: '/' }}
      width="wide"
      actions={
        <Button
          label="Add expense"
          icon={Plus}
          variant={isLaptop ? 'primary' : 'text'}
          compact={isLaptop}
          href="/finance/new"
        />
      }
    >
      <FinanceOverview />
    </Screen>
  );
}
