import { parseThreadSegment } from '@forum/core/features/chat/threads';
import { members } from '@forum/core/sync/system-tables';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useRow } from '@/data/use-row';
import { SplitView } from '@/ui/split-view';
import { ThreadListScreen } from './thread-list-screen';
import { ThreadScreen } from './thread/thread-screen';

/** Serves `/chat/[thread]`, with an optional `message` id to open at. */
export function ChatScreen(): ReactElement {
  const { thread, message } = useLocalSearchParams<{ thread: string; message?: string }>();
  const { memberId } = useSync();
  const peerId = parseThreadSegment(thread);
  const peer = useRow(members, peerId);
  if (peerId !== null && (!peer || peerId === memberId)) return <Redirect href="/chat" />;

  return (
    <SplitView
      primary="detail"
      list={<ThreadListScreen selectedPeerId={peerId} />}
      detail={<ThreadScreen key={[peerId, message].join()} peer={peer} initialMessageId={message} />}
    />
  );
}
