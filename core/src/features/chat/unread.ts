import { sum } from 'es-toolkit/math/sum';
import type { PageQuery, SyncClient } from '../../sync/sync-client-types';
import { members } from '../../sync/system-tables';
import { messages, readMarkers, type Message } from './tables';
import { getThreadId, isMessageExpired } from './threads';

/** Counting stops here, so that its cost does not grow with the thread. A badge shows "99+". */
export const MAX_UNREAD_COUNT = 100;

/** The tables that the functions of this module read. */
export const UNREAD_TABLES = [messages, readMarkers, members];

export interface UnreadMessages {
  count: number;
  firstMessageId: string;
  lastSequence: number;
}

export interface ThreadSummary {
  peerId: string | null;
  threadId: string;
  lastMessage: Message | undefined;
  unreadCount: number;
}

type MessageQuery = PageQuery<typeof messages>;

/** Without a marker, the messages from before the member joined count as read. */
async function getLastReadSequence(sync: SyncClient, threadId: string): Promise<number> {
  const [marker] = await sync.listRows(readMarkers, { threadId });
  return marker?.lastReadSequence ?? (await sync.getRow(members, sync.memberId))?.sequence ?? 0;
}

async function buildUnreadQuery(sync: SyncClient, threadId: string, serverTime: number): Promise<MessageQuery> {
  return {
    partition: threadId,
    after: await getLastReadSequence(sync, threadId),
    limit: MAX_UNREAD_COUNT,
    filter: (message) => message.senderId !== sync.memberId && !isMessageExpired(message, serverTime),
  };
}

async function countThreadUnread(sync: SyncClient, threadId: string, serverTime: number): Promise<number> {
  return (await sync.readPage(messages, await buildUnreadQuery(sync, threadId, serverTime))).rows.length;
}

/** Returns `null` if the member has read the whole thread. */
export async function findUnreadMessages(
  sync: SyncClient,
  threadId: string,
  serverTime: number,
): Promise<UnreadMessages | null> {
  const query = await buildUnreadQuery(sync, threadId, serverTime);
  const { rows } = await sync.readPage(messages, query);
  const [first] = (await sync.readPage(messages, { ...query, order: 'oldest-first', limit: 1 })).rows;
  const [last] = rows;
  return first && last ? { count: rows.length, firstMessageId: first.id, lastSequence: last.sequence } : null;
}

export async function countUnreadMessages(sync: SyncClient, serverTime: number): Promise<number> {
  const peerIds = (await sync.listRows(members)).map(({ id }) => id).filter((id) => id !== sync.memberId);
  const threadIds = [null, ...peerIds].map((peerId) => getThreadId(sync.memberId, peerId));
  return sum(await Promise.all(threadIds.map((threadId) => countThreadUnread(sync, threadId, serverTime))));
}

/** Looks first from the read marker on: Home's unread count has already loaded that range. */
async function findLastMessage(sync: SyncClient, threadId: string, serverTime: number): Promise<Message | undefined> {
  const query: MessageQuery = {
    partition: threadId,
    limit: 1,
    filter: (message) => !isMessageExpired(message, serverTime),
  };
  const { rows } = await sync.readPage(messages, { ...query, after: (await getLastReadSequence(sync, threadId)) - 1 });
  return rows[0] ?? (await sync.readPage(messages, query)).rows[0];
}

async function summarizeThread(sync: SyncClient, peerId: string | null, serverTime: number): Promise<ThreadSummary> {
  const threadId = getThreadId(sync.memberId, peerId);
  const lastMessage = await findLastMessage(sync, threadId, serverTime);
  return { peerId, threadId, lastMessage, unreadCount: await countThreadUnread(sync, threadId, serverTime) };
}

/** `directThreads` has the latest activity first, and a former member only if their thread holds a message. */
export async function listThreadSummaries(
  sync: SyncClient,
  serverTime: number,
): Promise<{ forumThread: ThreadSummary; directThreads: ThreadSummary[] }> {
  const directThreads: ThreadSummary[] = [];
  for (const member of await sync.listRows(members)) {
    if (member.id === sync.memberId) continue;
    const summary = await summarizeThread(sync, member.id, serverTime);
    if (member.active || summary.lastMessage) directThreads.push(summary);
  }
  directThreads.sort((first, second) => (second.lastMessage?.sequence ?? 0) - (first.lastMessage?.sequence ?? 0));
  return { forumThread: await summarizeThread(sync, null, serverTime), directThreads };
}
