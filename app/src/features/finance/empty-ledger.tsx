import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { EmptyState } from '@/ui/empty-state';

export function EmptyLedger(): ReactElement {
  return (
    <EmptyState
      icon={Wallet}
      title="No expenses yet"
      message="Add a dinner, a room or a retreat, and everyone sees who owes what."
      action={{ label: 'Add the first expense', href: '/finance/new' }}
    />
  );
}
