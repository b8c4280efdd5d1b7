import { buildTimeline, type TimelineItem } from '@forum/core/features/chat/timeline';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeZone } from '@/data/use-now';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { spacing } from '@/ui/tokens';
import { formatUnreadCount } from '../chat-labels';
import { MessageActionsProvider } from '../message/message-actions-provider';
import { EmptyThread } from './empty-thread';
import type { Thread } from './thread';
import { TimelineList } from './timeline-list';
import { useFailedMessages } from './use-failed-messages';
import { useMessageHighlight } from './use-message-highlight';
import { useThreadWindow } from './use-thread-window';
import { useUnreadMessages } from './use-unread-messages';

export interface TimelineHandle {
  showOwnMessage: () => void;
}

interface TimelineProps {
  thread: Thread;
  initialMessageId: string | undefined;
  onReply: (messageId: string) => void;
  ref: Ref<TimelineHandle>;
}

export function Timeline({ thread, initialMessageId, onReply, ref }: TimelineProps): ReactElement {
  const { threadId, settings } = thread;
  const timeZone = useTimeZone();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const { threadWindow, anchor, loadOlder, loadNewer, openWindowAt } = useThreadWindow(threadId, initialMessageId);
  const [highlightedId, highlightMessage] = useMessageHighlight(anchor, threadWindow);
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(true);
  const isAtEnd = isScrolledToEnd && threadWindow?.hasNewer === false;
  const { unreadCount, missedMessages } = useUnreadMessages(thread, isAtEnd);
  const firstUnreadId = missedMessages?.firstMessageId;
  const [unreadLine, setUnreadLine] = useState<{ messageId: string; wasSeen: boolean }>();
  const failedMessages = useFailedMessages(threadId);
  const items = useMemo(
    () => (threadWindow ? buildTimeline(threadWindow, { timeZone, firstUnreadId, settings, failedMessages }) : []),
    [threadWindow, timeZone, firstUnreadId, settings, failedMessages],
  );

  /** Does not call `scrollToIndex`: FlashList takes the rows that it measures on the way for new ones, and scrolls back. */
  function showMessage(messageId: string): void {
    const index = items.findIndex(({ key }) => key === messageId);
    const visibleRange = listRef.current?.computeVisibleIndices();
    const isFullyVisible = visibleRange && index > visibleRange.startIndex && index < visibleRange.endIndex;
    if (isFullyVisible) highlightMessage(messageId);
    else openWindowAt(messageId);
  }

  function showLatest(): void {
    if (threadWindow?.hasNewer) openWindowAt(undefined);
    else void listRef.current?.scrollToEnd({ animated: false });
  }

  /** The keyboard and a growing composer shrink the list. */
  function keepEndInView(): void {
    if (isAtEnd && highlightedId === undefined) showLatest();
  }

  function trackUnreadLine(visibleKeys: readonly string[]): void {
    if (firstUnreadId === undefined) return;
    const wasSeen = visibleKeys.includes(firstUnreadId);
    const isChanged = unreadLine?.messageId !== firstUnreadId || (wasSeen && !unreadLine.wasSeen);
    if (isChanged) setUnreadLine({ messageId: firstUnreadId, wasSeen });
  }

  useImperativeHandle(ref, () => ({
    showOwnMessage() {
      // A member who has written needs no further offer to go back to the unread messages.
      if (firstUnreadId !== undefined) setUnreadLine({ messageId: firstUnreadId, wasSeen: true });
      showLatest();
    },
  }));

  if (!threadWindow) return <LoadingState />;
  if (items.length === 0) return <EmptyThread thread={thread} isBackfilling={threadWindow.hasOlder} />;
  const isUnreadLineAbove = isAtEnd && unreadLine?.messageId === firstUnreadId && unreadLine?.wasSeen === false;

  return (
    <MessageActionsProvider
      thread={thread}
      entries={threadWindow.entries}
      onReply={onReply}
      onShowMessage={showMessage}
    >
      <Stack grow onLayout={keepEndInView}>
        <TimelineList
          key={anchor.key}
          listRef={listRef}
          items={items}
          initialKey={anchor.messageId}
          highlightedKey={highlightedId}
          hasNewer={threadWindow.hasNewer}
          onStartReached={loadOlder}
          onEndReached={loadNewer}
          onScrolledToEndChange={setIsScrolledToEnd}
          onVisibleKeysChange={trackUnreadLine}
        />
        {missedMessages && isUnreadLineAbove && (
          <Stack style={styles.unreadButton}>
            <Button
              compact
              label={formatUnreadCount(missedMessages.count)}
              icon={ArrowUp}
              onPress={() => showMessage(missedMessages.firstMessageId)}
            />
          </Stack>
        )}
        {!isAtEnd && (
          <Stack style={styles.latestButton}>
            <IconButton
              label="Go to the latest message"
              icon={ArrowDown}
              variant="outlined"
              badge={<Badge count={unreadCount} />}
              onPress={showLatest}
            />
          </Stack>
        )}
      </Stack>
    </MessageActionsProvider>
  );
}

const styles = StyleSheet.create({
  unreadButton: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  latestButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
