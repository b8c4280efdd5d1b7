import { deleteMessage } from '@forum/core/features/chat/commands';
import { canDeleteMessage } from '@forum/core/features/chat/deletion';
import type { Message } from '@forum/core/features/chat/tables';
import type { MessageEntry } from '@forum/core/features/chat/thread-window';
import { isMessageSent } from '@forum/core/features/chat/threads';
import { formatRelativeDateTime } from '@forum/core/time/format';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useCopyText } from '@/data/use-copy-text';
import { useForum } from '@/data/use-forum';
import { useCurrentMember } from '@/data/use-members';
import { useNow, useTimeZone } from '@/data/use-now';
import { useConfirm } from '@/ui/confirm';
import { Stack } from '@/ui/layout';
import { MenuSheet } from '@/ui/menu';
import { Text } from '@/ui/text';
import type { Thread } from '../thread/thread';
import { Quote } from './quote';
import { ReactionPicker } from './reaction-picker';

interface MessageMenuProps {
  thread: Thread;
  entry: MessageEntry;
  onReply: () => void;
  onEdit: () => void;
  onClose: () => void;
}

function MessageTimes({ message: { sentAt, expiresAt } }: { message: Message }): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  return (
    <Text variant="caption" tone="muted">
      {formatRelativeDateTime(sentAt, now, timeZone)}
      {expiresAt !== null && ` · Disappears: ${formatRelativeDateTime(expiresAt, now, timeZone)}`}
    </Text>
  );
}

export function MessageMenu({ thread, entry, onReply, onEdit, onClose }: MessageMenuProps): ReactElement {
  const { message } = entry;
  const viewer = { actor: useCurrentMember(), forum: useForum() };
  const execute = useExecute();
  const copyText = useCopyText();
  const requestConfirmation = useConfirm();
  const canEdit = thread.isWritable && message.senderId === viewer.actor.id;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: 'It is erased for everyone, and cannot be brought back.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await execute(deleteMessage, { id: message.id });
  }

  return (
    <MenuSheet
      title="Message options"
      onClose={onClose}
      items={[
        thread.isWritable && { label: 'Reply', icon: Reply, onPress: onReply },
        message.body !== '' && { label: 'Copy text', icon: Copy, onPress: () => copyText(message.body) },
        canEdit && { label: 'Edit', icon: PenLine, onPress: onEdit },
        canDeleteMessage(viewer, message) && {
          label: 'Delete for everyone',
          icon: Trash,
          destructive: true,
          onPress: confirmDeletion,
        },
      ]}
    >
      <Stack gap="sm">
        <Quote message={message} />
        {isMessageSent(message) && <MessageTimes message={message} />}
      </Stack>
      {thread.isWritable && <ReactionPicker entry={entry} recipientId={thread.peerId} onPicked={onClose} />}
    </MenuSheet>
  );
}
