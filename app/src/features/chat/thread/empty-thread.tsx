import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useShortName } from '@/features/meetings/use-short-name';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import type { Thread } from './thread';

export function EmptyThread({ thread, isBackfilling }: { thread: Thread; isBackfilling: boolean }): ReactElement {
  const getShortName = useShortName();
  if (isBackfilling) return <LoadingState label="Messages are still arriving on this device." />;
  const readers = thread.peerId === null ? 'the members of your forum' : `you and ${getShortName(thread.peerId)}`;
  return (
    <Stack grow justify="center" style={{ overflow: 'hidden' }}>
      <EmptyState
        icon={MessageCircle}
        title="No messages yet"
        message={thread.isWritable ? `Write the first one below. Only ${readers} can read it.` : undefined}
      />
    </Stack>
  );
}
