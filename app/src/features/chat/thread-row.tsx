import { FORUM_THREAD_ID, getThreadPath, isMessageSent } from '@forum/core/features/chat/threads';
import type { ThreadSummary } from '@forum/core/features/chat/unread';
import { formatRelativeDate, formatTime } from '@forum/core/time/format';
import { getPlainDate } from '@forum/core/time/plain-date';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useForum } from '@/data/use-forum';
import { useMemberName } from '@/data/use-members';
import { useTimeZone, useToday } from '@/data/use-now';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { useShortName } from '@/features/meetings/use-short-name';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LoadingBoundary } from '@/ui/loading-boundary';
import { PendingLabel } from '@/ui/pending-marker';
import { usePane } from '@/ui/split-view';
import { Text } from '@/ui/text';
import { formatUnreadCount, summarizeMessage } from './chat-labels';
import { useDraft } from './composer/use-draft';

function usePreview({ peerId, lastMessage }: ThreadSummary): string {
  const getShortName = useShortName();
  if (!lastMessage) return 'No messages yet';
  const summary = summarizeMessage(lastMessage);
  return lastMessage.senderId === peerId ? summary : `${getShortName(lastMessage.senderId)}: ${summary}`;
}

/** Reading the draft here also lets the thread open without suspending. */
function DraftOrPreview({ summary, preview }: { summary: ThreadSummary; preview: string }): ReactNode {
  const [{ text }] = useDraft(summary.threadId);
  if (text.trim() === '' || summary.unreadCount > 0) return preview;
  return (
    <>
      <Text tone="accent">Draft:</Text> {text.trim()}
    </>
  );
}

function ActivityTime({ sentAt, isUnread }: { sentAt: string; isUnread: boolean }): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const date = getPlainDate(sentAt, timeZone);
  return (
    <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
      {date === today ? formatTime(sentAt, timeZone) : formatRelativeDate(date, today)}
    </Text>
  );
}

export function ThreadRow({ summary, isSelected }: { summary: ThreadSummary; isSelected: boolean }): ReactElement {
  const { peerId, lastMessage, unreadCount } = summary;
  const isUnread = unreadCount > 0;
  const forum = useForum();
  const getMemberName = useMemberName();
  const title = peerId === null ? forum.name : getMemberName(peerId);
  const preview = usePreview(summary);
  // Beside an open thread, changing the route's parameters keeps the list mounted.
  const target = usePane().isPrimary
    ? { href: getThreadPath(peerId) }
    : { onPress: () => router.setParams({ thread: peerId ?? FORUM_THREAD_ID, message: undefined }) };

  return (
    <ListRow
      {...target}
      accessibilityLabel={[title, isUnread && formatUnreadCount(unreadCount), preview].filter(Boolean).join(', ')}
      leading={peerId === null ? <Avatar name={title} tone="primary" /> : <MemberAvatar memberId={peerId} />}
      title={
        <Row gap="sm">
          <Text weight={isUnread ? 'semibold' : 'medium'} numberOfLines={1} grow>
            {title}
          </Text>
          {lastMessage &&
            (isMessageSent(lastMessage) ? (
              <ActivityTime sentAt={lastMessage.sentAt} isUnread={isUnread} />
            ) : (
              <PendingLabel />
            ))}
        </Row>
      }
      subtitle={
        <Row gap="sm">
          <Text variant="small" tone={isUnread ? 'text' : 'muted'} numberOfLines={1} grow>
            <LoadingBoundary fallback={preview}>
              {isSelected ? preview : <DraftOrPreview summary={summary} preview={preview} />}
            </LoadingBoundary>
          </Text>
          <Badge count={unreadCount} />
        </Row>
      }
      selected={isSelected}
      chevron={false}
    />
  );
}
