import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { BACK_TO_FINANCE } from '../links';

export function MissingEntryScreen(): ReactElement {
  return (
    <Screen title="Entry" back={BACK_TO_FINANCE}>
      <EmptyState
        icon={Wallet}
        title="This entry is not here"
        message="The link may be wrong, or the entry has not reached this device yet."
        action={{ label: 'See all entries', href: '/finance/entries', linkMode: 'replace' }}
      />
    </Screen>
  );
}
