import { sortBy } from 'es-toolkit/array/sortBy';
import type { SyncClient } from '../../sync/sync-client-types';
import { DAY_MS } from '../../time/plain-date';
import { buildMessageDeletion } from './deletion';
import { messages, RETENTION_DAY_COUNTS, type Message } from './tables';
import { isMessageExpired, isMessageSent } from './threads';

/** A disappearing message that is this much older than the newest one was erased before that one arrived. */
const SCAN_PERIOD_MS = (Math.max(...RETENTION_DAY_COUNTS) + 1) * DAY_MS;

function getExpiryTime({ expiresAt }: Message): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

async function listDisappearingMessages(sync: SyncClient): Promise<Message[]> {
  const disappearingMessages: Message[] = [];
  let newestSentTime = 0;
  await sync.scanRows(messages, (rows) => {
    for (const message of rows.filter(isMessageSent)) {
      const sentTime = Date.parse(message.sentAt);
      newestSentTime ||= sentTime;
      if (newestSentTime - sentTime > SCAN_PERIOD_MS) return false;
      if (message.expiresAt !== null) disappearingMessages.push(message);
    }
    return true;
  });
  return disappearingMessages;
}

/**
 * Erases the expired messages, with their reactions and photos, from a device that cannot receive the server's
 * deletions. Returns the time in milliseconds at which the next message expires, or `Infinity`.
 */
export async function evictExpiredMessages(sync: SyncClient, serverTime: number): Promise<number> {
  const disappearingMessages = sortBy(await listDisappearingMessages(sync), [getExpiryTime]);
  const expiredMessages = disappearingMessages.filter((message) => isMessageExpired(message, serverTime));
  const lastExpiredMessage = expiredMessages.at(-1);
  if (lastExpiredMessage) {
    await sync.evictRows(expiredMessages.flatMap(buildMessageDeletion), getExpiryTime(lastExpiredMessage));
  }
  const nextMessage = disappearingMessages[expiredMessages.length];
  return nextMessage ? getExpiryTime(nextMessage) : Infinity;
}
