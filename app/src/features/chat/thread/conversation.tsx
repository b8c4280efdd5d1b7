import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Divider } from '@/ui/divider';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Composer } from '../composer/composer';
import { useDraftReplyId } from '../composer/use-draft';
import type { Thread } from './thread';
import { Timeline, type TimelineHandle } from './timeline';

interface ConversationProps {
  thread: Thread;
  initialMessageId: string | undefined;
}

export function Conversation({ thread, initialMessageId }: ConversationProps): ReactElement {
  const timelineRef = useRef<TimelineHandle>(null);
  const inputRef = useRef<TextInput>(null);
  const [, setReplyId] = useDraftReplyId(thread.threadId);

  function startReply(messageId: string): void {
    setReplyId(messageId);
    // The menu holds the focus until it has closed.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  return (
    <>
      <Divider />
      <Timeline ref={timelineRef} thread={thread} initialMessageId={initialMessageId} onReply={startReply} />
      <Divider />
      {thread.isWritable ? (
        <Composer thread={thread} inputRef={inputRef} onQueued={() => timelineRef.current?.showLatest()} />
      ) : (
        <Stack padding="xl">
          <Text variant="small" tone="muted" align="center">
            This member has left the forum, so you can no longer write to them.
          </Text>
        </Stack>
      )}
    </>
  );
}
