import {
  addReaction,
  deleteMessage,
  editMessage,
  markThreadRead,
  removeReaction,
  sendMessage,
  setThreadRetention,
} from '@forum/core/features/chat/commands';
import { createTestPhoto, uploadTestMedia } from '../../support/media';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  textlessColumns: ['message_reactions.emoji'],
  async run({ members: [, sender, peer] }) {
    const { sync } = sender;
    for (const recipientId of [null, peer.memberId]) {
      const [id, replyId] = [sync.generateId(), sync.generateId()];
      const media = { ...(await uploadTestMedia(sender, createTestPhoto(markText('A photo')))), recipientId };
      await sync.execute(setThreadRetention, { recipientId, retentionDays: 90 });
      await sync.execute(sendMessage, { id, recipientId, body: markText('The venue'), media });
      await sync.execute(editMessage, { id, recipientId, body: markText('The new venue') });
      await sync.execute(addReaction, { messageId: id, recipientId, emoji: '👍' });
      await sync.execute(sendMessage, { id: replyId, recipientId, body: markText('Booked'), replyToId: id });
      await sync.execute(addReaction, { messageId: replyId, recipientId, emoji: '🙏' });
      await sync.execute(removeReaction, { messageId: replyId });
      // A deletion retracts the message's unsent commands.
      await sync.waitUntilSynced();
      await sync.execute(deleteMessage, { id: replyId });
      await sync.execute(markThreadRead, { peerId: recipientId, lastReadSequence: 1 });
    }
  },
};
