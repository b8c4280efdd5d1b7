import { listFailedMessages, type FailedMessage } from '@forum/core/features/chat/failed-messages';
import { useMemo } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';

export function useFailedMessages(threadId: string | null): FailedMessage[] {
  const { memberId } = useSync();
  const refusedCommands = useSyncStatus((status) => status.refusedCommands);
  return useMemo(
    () => (threadId === null ? [] : listFailedMessages(refusedCommands, memberId, threadId)),
    [refusedCommands, memberId, threadId],
  );
}
