import { useRef, type ReactElement } from 'react';
import { Divider } from '@/ui/divider';
import { Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { Composer, type ComposerHandle } from '../composer/composer';
import type { Thread } from './thread';
import { Timeline, type TimelineHandle } from './timeline';

interface ConversationProps {
  thread: Thread;
  initialMessageId: string | undefined;
}

export function Conversation({ thread, initialMessageId }: ConversationProps): ReactElement {
  const timelineRef = useRef<TimelineHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  return (
    <>
      <Divider />
      <Timeline
        ref={timelineRef}
        thread={thread}
        initialMessageId={initialMessageId}
        onReply={(messageId) => composerRef.current?.startReply(messageId)}
      />
      <Divider />
      {thread.isWritable ? (
        <Composer ref={composerRef} thread={thread} onQueued={() => timelineRef.current?.showOwnMessage()} />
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
