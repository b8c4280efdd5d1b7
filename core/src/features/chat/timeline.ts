import { getPlainDate, MINUTE_MS } from '../../time/plain-date';
import type { FailedMessage } from './failed-messages';
import type { Message, ThreadSettings } from './tables';
import type { MessageEntry, ThreadWindow } from './thread-window';

/** A sender's consecutive messages share a name and a time while the gaps between them are shorter than this. */
const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export interface MessageItem extends MessageEntry {
  type: 'message';
  /** The message's id. */
  key: string;
  startsGroup: boolean;
  endsGroup: boolean;
}

export type TimelineItem =
  | MessageItem
  | { type: 'day'; key: string; date: string }
  | { type: 'unread'; key: string }
  | { type: 'retention'; key: string; settings: ThreadSettings }
  | { type: 'failed'; key: string; failedMessage: FailedMessage };

interface TimelineOptions {
  timeZone: string;
  firstUnreadId?: string;
  settings?: ThreadSettings;
  failedMessages?: readonly FailedMessage[];
}

function isSameGroup(earlier: Message, later: Message): boolean {
  const gapMs = Date.parse(later.sentAt) - Date.parse(earlier.sentAt);
  return earlier.senderId === later.senderId && gapMs < MAX_GROUP_GAP_MS;
}

/** Returns the notice of the last retention change, if that change falls between the two messages. */
function listRetentionItems(
  settings: ThreadSettings | undefined,
  earlier: Message | undefined,
  later: Message | undefined,
): TimelineItem[] {
  if (!settings) return [];
  const isAfterEarlier = !earlier || earlier.sentAt < settings.changedAt;
  const isBeforeLater = !later || settings.changedAt <= later.sentAt;
  return isAfterEarlier && isBeforeLater
    ? [{ type: 'retention', key: `retention/${earlier?.id ?? ''}`, settings }]
    : [];
}

/** Returns the rows of a thread's list, oldest first: its messages with their dividers and notices. */
export function buildTimeline(
  { entries, previousMessage, hasNewer }: ThreadWindow,
  { timeZone, firstUnreadId, settings, failedMessages = [] }: TimelineOptions,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  let lastMessage = previousMessage;
  let lastDate = previousMessage ? getPlainDate(previousMessage.sentAt, timeZone) : '';

  for (const entry of entries) {
    const { message } = entry;
    const date = getPlainDate(message.sentAt, timeZone);
    // An unsent message keeps the time at which it was written, which may precede the message above it.
    if (date > lastDate) {
      items.push({ type: 'day', key: `day/${date}`, date });
      lastDate = date;
    }
    items.push(...listRetentionItems(settings, lastMessage, message));
    if (message.id === firstUnreadId) items.push({ type: 'unread', key: `unread/${message.id}` });

    const itemAbove = items.at(-1);
    const continuesGroup = itemAbove?.type === 'message' && isSameGroup(itemAbove.message, message);
    if (continuesGroup) itemAbove.endsGroup = false;
    items.push({ ...entry, type: 'message', key: message.id, startsGroup: !continuesGroup, endsGroup: true });
    lastMessage = message;
  }

  if (hasNewer) return items;
  return [
    ...items,
    ...listRetentionItems(settings, lastMessage, undefined),
    ...failedMessages.map((failedMessage) => ({ type: 'failed' as const, key: failedMessage.id, failedMessage })),
  ];
}
