import { deriveId, deriveRowId } from '../../sync/ids';
import { messageReactions, type Message } from './tables';

// A member addresses a thread by `peerId`: the other member of a direct thread, or `null` for the forum channel.

export const FORUM_THREAD_ID = 'forum';

/** Returns the same id for both members of a direct thread. */
export function getThreadId(memberId: string, peerId: string | null): string {
  return peerId === null ? FORUM_THREAD_ID : deriveId('thread', ...[memberId, peerId].sort());
}

/** Returns the `peerId` under which `memberId` sees the thread of `message`. */
export function getPeerId(message: Pick<Message, 'senderId' | 'recipientId'>, memberId: string): string | null {
  return message.recipientId === memberId ? message.senderId : message.recipientId;
}

/** Returns the URL path of a thread, which opens at `messageId` if given. */
export function getThreadPath(peerId: string | null, messageId?: string): string {
  const path = `/chat/${peerId ?? FORUM_THREAD_ID}`;
  return messageId === undefined ? path : `${path}?message=${messageId}`;
}

/** Returns the `peerId` that the last segment of a thread's path names. */
export function parseThreadSegment(segment: string): string | null {
  return segment === FORUM_THREAD_ID ? null : segment;
}

export function getReactionId(messageId: string, memberId: string): string {
  return deriveRowId(messageReactions, { messageId, memberId });
}

/** Whether the server has stored the message. `pending` is also set by an unconfirmed edit or reaction. */
export function isMessageSent({ version }: Pick<Message, 'version'>): boolean {
  return version > 0;
}

/** `serverTime` is in milliseconds. A message's lifetime starts when the server stores it. */
export function isMessageExpired(message: Pick<Message, 'version' | 'expiresAt'>, serverTime: number): boolean {
  return isMessageSent(message) && message.expiresAt !== null && Date.parse(message.expiresAt) <= serverTime;
}
