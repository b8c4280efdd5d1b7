import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useIsModerator } from '@/data/use-forum';
import { EmptyState } from '@/ui/empty-state';

/** Guards the content of a Moderator's screen, which any member can reach by its URL. */
export function ModeratorOnly({ children }: { children?: ReactNode }): ReactNode {
  if (useIsModerator()) return children;
  return <EmptyState icon={LockKeyhole} title="Not allowed" message="Only the Moderator can open this page." />;
}
