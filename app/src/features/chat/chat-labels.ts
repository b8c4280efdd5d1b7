import type { Message } from '@forum/core/features/chat/tables';
import { MAX_UNREAD_COUNT } from '@forum/core/features/chat/unread';

export function formatUnreadCount(count: number): string {
  if (count === 1) return '1 unread message';
  return `${count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`} unread messages`;
}

export function formatRetention(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** Returns the message as one line, for a preview or a quote. */
export function summarizeMessage({ body, mediaId }: Message): string {
  const text = body.replace(/\s+/g, ' ');
  if (mediaId === null) return text;
  return text === '' ? 'Photo' : `Photo · ${text}`;
}
