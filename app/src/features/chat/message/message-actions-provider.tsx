import type { MessageEntry } from '@forum/core/features/chat/thread-window';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useMemberName } from '@/data/use-members';
import { useDevice } from '@/device/device-context';
import { MediaViewer } from '@/features/media/media-viewer';
import type { Thread } from '../thread/thread';
import { EditMessageSheet } from './edit-message-sheet';
import { MessageActionsContext, type MessageActions } from './message-actions-context';
import { MessageMenu } from './message-menu';

interface MessageActionsProviderProps {
  thread: Thread;
  entries: readonly MessageEntry[];
  onReply: (messageId: string) => void;
  onShowMessage: (messageId: string) => void;
  children: ReactNode;
}

/** Holds a message's overlays outside the list, which recycles its rows. They close if the message is erased. */
export function MessageActionsProvider({
  thread,
  entries,
  onReply,
  onShowMessage,
  children,
}: MessageActionsProviderProps): ReactElement {
  const { haptics } = useDevice();
  const getMemberName = useMemberName();
  const [overlay, setOverlay] = useState<{ type: 'menu' | 'editor' | 'photo'; messageId: string }>();
  const closeOverlay = (): void => setOverlay(undefined);

  const latestOnShowMessage = useRef(onShowMessage);
  useEffect(() => {
    latestOnShowMessage.current = onShowMessage;
  });
  const actions = useMemo<MessageActions>(
    () => ({
      openMenu(messageId) {
        haptics.playFeedback('impact');
        setOverlay({ type: 'menu', messageId });
      },
      openPhoto: (messageId) => setOverlay({ type: 'photo', messageId }),
      showMessage: (messageId) => latestOnShowMessage.current(messageId),
    }),
    [haptics],
  );

  function renderOverlay(): ReactNode {
    const entry = entries.find(({ message }) => message.id === overlay?.messageId);
    if (!overlay || !entry) return null;
    const { message, photo } = entry;
    switch (overlay.type) {
      case 'menu':
        return (
          <MessageMenu
            thread={thread}
            entry={entry}
            onReply={() => onReply(message.id)}
            onEdit={() => setOverlay({ type: 'editor', messageId: message.id })}
            onClose={closeOverlay}
          />
        );
      case 'editor':
        return <EditMessageSheet message={message} onClose={closeOverlay} />;
      case 'photo': {
        const title = getMemberName(message.senderId);
        return photo && <MediaViewer file={photo} title={title} subtitle={message.body} onClose={closeOverlay} />;
      }
    }
  }

  return (
    <MessageActionsContext value={actions}>
      {children}
      {renderOverlay()}
    </MessageActionsContext>
  );
}
