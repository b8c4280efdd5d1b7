import { listFailedMessages, type FailedMessage } from '@forum/core/features/chat/failed-messages';
import { useMemo } from 'react';
import { useShowRefusalsInline } from '@/data/inline-refusals';
import { useSync, useSyncStatus } from '@/data/sync-context';

/** Returns the thread's refused messages, which the caller shows in place of the app-wide notice. */
export function useFailedMessages(threadId: string): FailedMessage[] {
  const { memberId } = useSync();
  const refusedCommands = useSyncStatus((status) => status.refusedCommands);
  const failedMessages = useMemo(
    () => listFailedMessages(refusedCommands, memberId, threadId),
    [refusedCommands, memberId, threadId],
  );
  useShowRefusalsInline(failedMessages.map(({ id }) => id));
  return failedMessages;
}
