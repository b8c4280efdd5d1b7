import { summarizeKitty } from '@forum/core/features/finance/kitty';
import { formatMoney } from '@forum/core/features/finance/money/format-money';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useMemo, type ReactElement } from 'react';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import type { Ledger } from '../use-ledger';

export function KittyCard({ ledger }: { ledger: Ledger }): ReactElement {
  const summaries = useMemo(() => summarizeKitty(ledger.entries), [ledger.entries]);
  const holdings = summaries.map(({ holdingsMinor, currency }) => formatMoney(holdingsMinor, currency));
  const debtorIds = ledger.partyIds.filter((partyId) => summaries.some(({ arrears }) => arrears.has(partyId)));
  return (
    <Group>
      <ListRow
        icon={PiggyBank}
        title={`The kitty holds ${holdings.join(' and ')}`}
        subtitle={
          debtorIds.length === 0 ? 'Nobody is behind' : `Behind: ${debtorIds.map(ledger.getShortName).join(', ')}`
        }
        href="/finance/kitty"
      />
    </Group>
  );
}
