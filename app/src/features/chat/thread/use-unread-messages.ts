import { markThreadRead } from '@forum/core/features/chat/commands';
import { findUnreadMessages, UNREAD_TABLES, type UnreadMessages } from '@forum/core/features/chat/unread';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useSync, useSyncStatus } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useTableQuery } from '@/data/use-table-query';
import { useExpiryCutoff } from '../use-expiry-cutoff';
import { useVisibleThreadId } from '../use-visible-thread-id';
import type { Thread } from './thread';

interface UnreadState {
  unreadCount: number;
  /** The latest run of messages that arrived unseen. It outlasts their being marked as read. */
  missedMessages: UnreadMessages | null;
}

/** Marks the thread as read while the member looks at its end. */
export function useUnreadMessages({ threadId, peerId }: Thread, isAtEnd: boolean): UnreadState {
  const sync = useSync();
  const execute = useExecute();
  const expiryCutoff = useExpiryCutoff();
  const isFocused = useIsFocused();
  const isReading = useVisibleThreadId() === threadId && isFocused && isAtEnd;
  const isBackfilling = useSyncStatus((status) => status.isBackfilling);
  const query = useCallback(async () => {
    const result = await findUnreadMessages(sync, threadId, expiryCutoff);
    // On a new device the unread messages may not have arrived yet, so finding none is not a result.
    return result === null && isBackfilling ? undefined : result;
  }, [sync, threadId, expiryCutoff, isBackfilling]);
  const unread = useTableQuery(UNREAD_TABLES, query);

  // `undefined` until the first result, which holds what was unread when the thread opened.
  const [missedMessages, setMissedMessages] = useState<UnreadMessages | null>();
  const isFirstResult = missedMessages === undefined;
  if (unread !== missedMessages && (isFirstResult || (unread && !isReading))) setMissedMessages(unread);

  const lastReadSequence = isReading ? unread?.lastSequence : undefined;
  useEffect(() => {
    if (lastReadSequence !== undefined) void execute(markThreadRead, { peerId, lastReadSequence });
  }, [execute, peerId, lastReadSequence]);

  return { unreadCount: unread?.count ?? 0, missedMessages: missedMessages ?? null };
}
