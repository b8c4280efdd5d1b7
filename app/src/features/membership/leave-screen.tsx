import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useIsModerator } from '@/data/use-forum';
import { useMembers } from '@/data/use-members';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { ClosureScreen } from './closure-screen';
import { DepartureScreen } from './departure-screen';

export function LeaveScreen(): ReactElement {
  const isModerator = useIsModerator();
  if (useMembers().length === 1) return <ClosureScreen />;
  if (!isModerator) return <DepartureScreen />;
  return (
    <Screen title="Leave forum" back={{ label: 'More', href: '/more' }}>
      <EmptyState
        icon={Gavel}
        title="Hand over first"
        message="Make another member Moderator before you leave. To close the forum instead, remove the other members."
        action={{ label: 'Choose a member', href: '/members' }}
      />
    </Screen>
  );
}
