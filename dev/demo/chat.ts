import { randomUUID } from 'node:crypto';
import { addReaction, markThreadRead, sendMessage } from '@forum/core/features/chat/commands';
import type { MessageReaction } from '@forum/core/features/chat/tables';
import { getThreadId } from '@forum/core/features/chat/threads';
import { findUnreadMessages } from '@forum/core/features/chat/unread';
import { uploadMedia } from '@forum/core/features/media/upload';
import type { DemoMemberKey } from './members';
import { getDemoInstant, type DemoForum, type DemoMember, type DemoStep } from './timeline';
import type { Landscape } from './vault/landscape';
import { prepareItem } from './vault/steps';

interface MessageExtras {
  to?: DemoMemberKey;
  /** The index, in the same conversation, of the message that this one replies to. */
  replyIndex?: number;
  photo?: Landscape;
  reactions?: [DemoMemberKey, MessageReaction['emoji']][];
}

type DemoMessage = [time: string, sender: DemoMemberKey, body: string, extras?: MessageExtras];

// prettier-ignore
const CONVERSATIONS: { daysAgo: number; messages: DemoMessage[] }[] = [
  { daysAgo: 9, messages: [
    ['17:42', 'mei', 'We closed the round. Thank you all for talking me off the ledge in the autumn.', { reactions: [['nora', '❤️'], ['idris', '❤️'], ['samir', '👍']] }],
    ['17:50', 'julian', 'Wonderful news, Mei. Dinner is on you.', { reactions: [['mei', '😂']] }],
    ['18:05', 'lena', 'Take the weekend off. That is experience, not advice.'],
  ] },
  { daysAgo: 4, messages: [
    ['21:10', 'nora', 'You were quiet at the last meeting. Would a walk help?', { to: 'julian' }],
    ['21:34', 'julian', 'It would. Saturday at eight, by the reservoir?', { to: 'nora' }],
    ['21:36', 'nora', 'I’ll bring the coffee.', { to: 'julian' }],
  ] },
  { daysAgo: 1, messages: [
    ['09:02', 'idris', 'We have the Library for the next meeting. Priya has the deep dive.'],
    ['09:10', 'priya', 'A little nervous. I haven’t said any of this out loud yet.', { reactions: [['lena', '🙏'], ['mei', '❤️']] }],
    ['09:14', 'nora', 'That’s what the room is for.', { replyIndex: 1 }],
    ['10:31', 'tomas', 'For the retreat: a lake house that sleeps eight.', { photo: { palette: 'dawn', seed: 21, hasLake: true }, reactions: [['idris', '👍'], ['julian', '👍']] }],
    ['10:32', 'tomas', 'Rates and dates: https://example.com/lake-house'],
    ['16:20', 'priya', 'Could we talk for ten minutes before the meeting? I’d like help framing my question.', { to: 'nora' }],
  ] },
];

/** A member reads a thread before writing in it. */
async function readThread({ sync }: DemoMember, peerId: string | null): Promise<void> {
  const unread = await findUnreadMessages(sync, getThreadId(sync.memberId, peerId), sync.getServerTime());
  if (unread) await sync.execute(markThreadRead, { peerId, lastReadSequence: unread.lastSequence });
}

export function listChatSteps({ members, today }: DemoForum): DemoStep[] {
  return CONVERSATIONS.flatMap(({ daysAgo, messages }) => {
    const identifiedMessages = messages.map((message) => ({ id: randomUUID(), message }));

    return identifiedMessages.flatMap(({ id, message: [time, sender, body, extras = {}] }) => {
      const { to, replyIndex, photo, reactions = [] } = extras;
      const at = getDemoInstant(today.subtract({ days: daysAgo }), time);
      const actor = members[sender];
      const recipientId = to ? members[to].memberId : null;
      const replyToId = replyIndex === undefined ? undefined : identifiedMessages[replyIndex]?.id;
      const sendStep: DemoStep = {
        at,
        actor,
        async run(sync) {
          await readThread(actor, recipientId);
          const media = photo && (await uploadMedia(actor.client.session, await prepareItem(photo)));
          await sync.execute(sendMessage, { id, recipientId, body, replyToId, media });
        },
      };
      const reactionSteps = reactions.map(([member, emoji]): DemoStep => ({
        at,
        actor: members[member],
        run: (sync) => sync.execute(addReaction, { messageId: id, recipientId, emoji }),
      }));
      return [sendStep, ...reactionSteps];
    });
  });
}
