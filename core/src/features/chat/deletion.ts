import { deleteRow, updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { isModerator, type Viewer } from '../../sync/guards';
import { mediaItems } from '../media/tables';
import { messageReactions, messages, type Message } from './tables';
import { getReactionId } from './threads';

export type DeletableMessage = Pick<Message, 'id' | 'mediaId' | 'reactorIds'>;

/** A member deletes their own messages. The Moderator also deletes any in the forum channel. */
export function canDeleteMessage(
  viewer: Viewer,
  { senderId, recipientId }: Pick<Message, 'senderId' | 'recipientId'>,
): boolean {
  return senderId === viewer.actor.id || (recipientId === null && isModerator(viewer));
}

/** Returns the changes that erase a message with its reactions and its photo. */
export function buildMessageDeletion({ id, mediaId, reactorIds }: DeletableMessage): Change[] {
  return [
    deleteRow(messages, id),
    ...reactorIds.map((memberId) => deleteRow(messageReactions, getReactionId(id, memberId))),
    ...(mediaId === null ? [] : [deleteRow(mediaItems, mediaId)]),
  ];
}

export function buildReactionDeletion({ id, reactorIds }: DeletableMessage, memberId: string): Change[] {
  if (!reactorIds.includes(memberId)) return [];
  return [
    deleteRow(messageReactions, getReactionId(id, memberId)),
    updateRow(messages, id, { reactorIds: reactorIds.filter((reactorId) => reactorId !== memberId) }),
  ];
}

/** Erases the messages and reactions of `actor` in every thread. */
export async function eraseChatContent({ read, actor }: CommandContext): Promise<Change[]> {
  const changes = (await read.listRows(messages, { senderId: actor.id })).flatMap(buildMessageDeletion);
  for (const { messageId } of await read.listRows(messageReactions, { memberId: actor.id })) {
    const message = await read.getRow(messages, messageId);
    if (message && message.senderId !== actor.id) changes.push(...buildReactionDeletion(message, actor.id));
  }
  return changes;
}
