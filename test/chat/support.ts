import { sendMessage } from '@forum/core/features/chat/commands';
import { messages } from '@forum/core/features/chat/tables';
import { countUnreadMessages } from '@forum/core/features/chat/unread';
import type { TestMember } from '../support/forum';

/** Queues a message, by default to the forum channel, and returns its id. */
export async function queueText({ sync }: TestMember, body: string, args = {}) {
  const id = sync.generateId();
  await sync.execute(sendMessage, { id, recipientId: null, body, ...args });
  return id;
}

/** Like `queueText`, and waits for the server. */
export async function sendText(member: TestMember, body: string, args = {}) {
  const id = await queueText(member, body, args);
  await member.sync.waitUntilSynced();
  return id;
}

/** Sends "Note 0", "Note 1" and so on to the forum channel, and returns their ids. */
export async function sendNumberedTexts(member: TestMember, messageCount: number) {
  const ids: string[] = [];
  for (let index = 0; index < messageCount; index++) ids.push(await sendText(member, `Note ${index}`));
  return ids;
}

export async function executeAndSync({ sync }: TestMember, command, args) {
  await sync.waitUntilSynced();
  await sync.execute(command, args);
  await sync.waitUntilSynced();
}

export async function listSyncedRows({ sync }: Pick<TestMember, 'sync'>, table) {
  await sync.waitUntilSynced();
  return sync.listRows(table);
}

export async function listBodies(member: TestMember) {
  return (await listSyncedRows(member, messages)).map(({ body }) => body);
}

export async function countUnread({ sync }: Pick<TestMember, 'sync'>) {
  await sync.waitUntilSynced();
  return countUnreadMessages(sync, sync.getServerTime());
}
