import { threadSettings } from '@forum/core/features/chat/tables';
import { getThreadId } from '@forum/core/features/chat/threads';
import type { Member } from '@forum/core/sync/system-tables';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useForum } from '@/data/use-forum';
import { useMemberName, useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';
import { IconButton } from '@/ui/icon-button';
import { IconText } from '@/ui/icon-text';
import { Screen } from '@/ui/screen';
import { formatRetention } from '../chat-labels';
import { Conversation } from './conversation';
import type { Thread } from './thread';
import { ThreadDetailsSheet } from './thread-details-sheet';

function ThreadSubtitle({ thread: { peerId, settings } }: { thread: Thread }): ReactElement {
  const memberCount = useMembers().length;
  if (settings?.retentionDays) {
    return (
      <IconText icon={Timer} variant="caption">
        Disappears after {formatRetention(settings.retentionDays)}
      </IconText>
    );
  }
  const forumAudience = memberCount === 1 ? '1 member' : `${memberCount} members`;
  return (
    <IconText icon={LockKeyhole} variant="caption">
      Encrypted · {peerId === null ? forumAudience : 'only you two'}
    </IconText>
  );
}

interface ThreadScreenProps {
  /** `undefined` for the forum channel. */
  peer: Member | undefined;
  initialMessageId: string | undefined;
}

export function ThreadScreen({ peer, initialMessageId }: ThreadScreenProps): ReactElement {
  const forum = useForum();
  const getMemberName = useMemberName();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const peerId = peer?.id ?? null;
  const threadId = getThreadId(useSync().memberId, peerId);
  const [settings] = useRows(threadSettings, { threadId });
  const thread: Thread = { threadId, peerId, settings, isWritable: peer?.active ?? true };

  return (
    <Screen
      header="compact"
      title={peer ? getMemberName(peer.id) : forum.name}
      documentTitle="Chat"
      subtitle={<ThreadSubtitle thread={thread} />}
      back={{ label: 'Chat', href: '/chat' }}
      actions={<IconButton label="Chat details" icon={peer ? Timer : Users} onPress={() => setAreDetailsOpen(true)} />}
      scroll={false}
      edgeToEdge
      width="full"
      gap="none"
    >
      <Conversation thread={thread} initialMessageId={initialMessageId} />
      {areDetailsOpen && <ThreadDetailsSheet thread={thread} onClose={() => setAreDetailsOpen(false)} />}
    </Screen>
  );
}
