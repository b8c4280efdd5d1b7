import { compact } from 'es-toolkit/array/compact';
import type { SyncClient } from '../../sync/sync-client-types';
import { mediaItems, type MediaItem } from '../media/tables';
import { messageReactions, messages, type Message, type MessageReaction } from './tables';
import { getReactionId, isMessageExpired, isMessageSent } from './threads';

// A screen holds a window of consecutive messages, so that its cost is the same anywhere in a long thread.

const PAGE_SIZE = 80;
const MAX_WINDOW_SIZE = 6 * PAGE_SIZE;
const TRIMMED_WINDOW_SIZE = 2 * PAGE_SIZE;

/** The tables that `readThreadWindow` reads. */
export const THREAD_WINDOW_TABLES = [messages, messageReactions, mediaItems];

/** Up to `olderCount` messages before `pivotSequence`, and up to `newerCount` from it on. */
export interface ThreadRange {
  pivotSequence: number;
  olderCount: number;
  newerCount: number;
}

/** A message with everything that determines its height. */
export interface MessageEntry {
  message: Message;
  /** `undefined` for a reply whose original is erased or expired. */
  quote: Message | undefined;
  photo: MediaItem | undefined;
  reactions: MessageReaction[];
}

export interface ThreadWindow {
  /** Oldest first. */
  entries: MessageEntry[];
  /** The message before the first entry. */
  previousMessage: Message | undefined;
  hasOlder: boolean;
  hasNewer: boolean;
}

/** The range for a thread that has no sent message to pivot on. */
export const UNSENT_RANGE: ThreadRange = { pivotSequence: Infinity, olderCount: MAX_WINDOW_SIZE, newerCount: 0 };

/** Returns the range around `messageId`, or else around the latest sent message, if there is one. */
export async function findInitialRange(
  sync: SyncClient,
  threadId: string,
  messageId: string | undefined,
): Promise<ThreadRange | undefined> {
  const target = messageId === undefined ? undefined : await sync.getRow(messages, messageId);
  if (target?.threadId === threadId && isMessageSent(target)) {
    return { pivotSequence: target.sequence, olderCount: PAGE_SIZE, newerCount: TRIMMED_WINDOW_SIZE };
  }
  const [latest] = (await sync.readPage(messages, { partition: threadId, limit: 1, filter: isMessageSent })).rows;
  return latest && { pivotSequence: latest.sequence, olderCount: PAGE_SIZE, newerCount: MAX_WINDOW_SIZE };
}

/** A full window shrinks instead of sliding, because FlashList keeps its position only if the item count changes. */
function countRetainedEntries({ entries }: ThreadWindow): number {
  return entries.length < MAX_WINDOW_SIZE ? entries.length : TRIMMED_WINDOW_SIZE;
}

/** Returns the range that adds a page before `threadWindow`, or `undefined` at the thread's start. */
export function getOlderRange(threadWindow: ThreadWindow): ThreadRange | undefined {
  const first = threadWindow.entries[0]?.message;
  if (!threadWindow.hasOlder || !first || !isMessageSent(first)) return undefined;
  const roomForArrivals = threadWindow.hasNewer ? 0 : PAGE_SIZE;
  const newerCount = countRetainedEntries(threadWindow) + roomForArrivals;
  return { pivotSequence: first.sequence, olderCount: PAGE_SIZE, newerCount };
}

/** Returns the range that adds a page after `threadWindow`, or `undefined` at the thread's end. */
export function getNewerRange(threadWindow: ThreadWindow): ThreadRange | undefined {
  const last = threadWindow.entries.at(-1)?.message;
  const first = threadWindow.entries[0]?.message;
  if (!threadWindow.hasNewer || !first || !last) return undefined;
  // An unsent message's sequence changes when it is stored, so it cannot be a pivot.
  if (!isMessageSent(last)) {
    return { pivotSequence: first.sequence, olderCount: 0, newerCount: threadWindow.entries.length + PAGE_SIZE };
  }
  return { pivotSequence: last.sequence + 1, olderCount: countRetainedEntries(threadWindow), newerCount: PAGE_SIZE };
}

async function readEntry(sync: SyncClient, message: Message, serverTime: number): Promise<MessageEntry> {
  const { id, threadId, replyToId, mediaId, reactorIds } = message;
  const original = replyToId === null ? undefined : await sync.getRow(messages, replyToId);
  const reactions = reactorIds.map((memberId) => sync.getRow(messageReactions, getReactionId(id, memberId)));
  return {
    message,
    quote: original?.threadId === threadId && !isMessageExpired(original, serverTime) ? original : undefined,
    reactions: compact(await Promise.all(reactions)),
    photo: mediaId === null ? undefined : await sync.getRow(mediaItems, mediaId),
  };
}

export async function readThreadWindow(
  sync: SyncClient,
  threadId: string,
  { pivotSequence, olderCount, newerCount }: ThreadRange,
  serverTime: number,
): Promise<ThreadWindow> {
  const query = { partition: threadId, filter: (message: Message) => !isMessageExpired(message, serverTime) };
  const [older, newer] = await Promise.all([
    sync.readPage(messages, { ...query, before: pivotSequence, limit: olderCount + 1 }),
    sync.readPage(messages, { ...query, after: pivotSequence - 1, limit: newerCount, order: 'oldest-first' }),
  ]);
  const previousMessage = older.rows[olderCount];
  const rows = [...older.rows.slice(0, olderCount).reverse(), ...newer.rows];
  return {
    entries: await Promise.all(rows.map((message) => readEntry(sync, message, serverTime))),
    previousMessage,
    hasOlder: previousMessage !== undefined || older.hasMore,
    hasNewer: newer.hasMore,
  };
}
