import { messages } from '../chat/tables';
import { getPeerId, getThreadPath, isMessageExpired } from '../chat/threads';
import { isUnresolved } from '../parking-lot/item-rules';
import { parkingItems } from '../parking-lot/tables';
import { actionSource, minutesSource } from './meeting-sources';
import { defineListSource, definePagedSource, type SearchSource } from './source';
import { draftSource, sharedUpdateSource } from './update-sources';

/** In display order. Chat takes longest to scan, so it is last and its results move no others. */
export const SEARCH_KINDS = ['minutes', 'actions', 'updates', 'parking', 'chat'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

const parkingSource = defineListSource([parkingItems], async (sync) =>
  [...(await sync.listRows(parkingItems))].reverse().map((item) => ({
    id: item.id,
    text: item.text,
    path: `/parking-lot/${item.id}`,
    label: isUnresolved(item) ? 'Open topic' : 'Closed topic',
    memberId: item.authorId,
    at: item.createdAt,
  })),
);

const chatSource = definePagedSource(messages, (message, sync) => {
  if (isMessageExpired(message, sync.getServerTime())) return undefined;
  return {
    id: message.id,
    text: message.body,
    path: getThreadPath(getPeerId(message, sync.memberId), message.id),
    label: message.recipientId === null ? 'Forum' : 'Direct',
    memberId: message.senderId,
    at: message.sentAt,
    message,
  };
});

export const SOURCES_BY_KIND: Record<SearchKind, readonly SearchSource[]> = {
  minutes: [minutesSource],
  actions: [actionSource],
  updates: [draftSource, sharedUpdateSource],
  parking: [parkingSource],
  chat: [chatSource],
};
