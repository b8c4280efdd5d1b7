import { randomUUID } from 'node:crypto';
import { addReaction, deleteMessage, editMessage, sendMessage } from '@forum/core/features/chat/commands';
import { addParkingItem, deleteParkingItem, setParkingStatus } from '@forum/core/features/parking-lot/commands';

export const getMessageBody = (id: string, isEdited: boolean) => `${isEdited ? 'Edited' : 'Sent'} ${id}`;

/** Yields inserts, updates and deletes of shared, private, paged and whole tables. Each leaves a distinct audit event. */
export function* generateCommands(peerId: string) {
  const buildMessage = (id: string, recipientId: string | null) => ({
    id,
    recipientId,
    body: getMessageBody(id, false),
  });
  for (let roundIndex = 0; ; roundIndex += 1) {
    const [itemId, editedId, deletedId] = [randomUUID(), randomUUID(), randomUUID()];
    yield [sendMessage, buildMessage(deletedId, peerId)];
    yield [addReaction, { messageId: deletedId, recipientId: peerId, emoji: '👍' }];
    yield [addParkingItem, { id: itemId, text: 'Succession', isUrgent: true, isImportant: false }];
    yield [sendMessage, buildMessage(editedId, null)];
    yield [editMessage, { id: editedId, recipientId: null, body: getMessageBody(editedId, true) }];
    yield [sendMessage, buildMessage(randomUUID(), peerId)];
    // By now the message and its reaction have left the outbox. Otherwise the deletion would retract them.
    yield [deleteMessage, { id: deletedId }];
    yield roundIndex % 10 === 0
      ? [setParkingStatus, { id: itemId, status: 'done' }]
      : [deleteParkingItem, { id: itemId }];
  }
}
