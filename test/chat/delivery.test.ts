import { addReaction, deleteMessage, editMessage, sendMessage } from '@forum/core/features/chat/commands';
import { listFailedMessages, retryFailedMessage } from '@forum/core/features/chat/failed-messages';
import { getThreadId } from '@forum/core/features/chat/threads';
import { removeMember } from '@forum/core/features/membership/operations';
import { checkIns } from '@forum/core/features/wellness/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { getPlainDate, MINUTE_MS } from '@forum/core/time/plain-date';
import { afterAll, describe, expect, test } from 'vitest';
import { inviteAndJoin } from '../../dev/headless-forum';
import { waitForPhase } from '../membership/support/members';
import { createFaultyNetwork } from '../support/faulty-network';
import { createTestForum, restartTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import { submitCheckIn } from '../wellness/support';
import { listBodies, listSyncedRows, queueText, sendText } from './support';

const server = await startTestServer();
afterAll(() => server.close());

function createForum() {
  const overridePlatform = ({ network }) => ({ network: createFaultyNetwork(network) });
  return createTestForum(server, ['Nora', 'Idris', 'Mei'], { overridePlatform });
}

test('a message whose acknowledgement is lost is stored once after a restart', async () => {
  const [nora, idris] = await createForum();
  nora.platform.network.setMode('drop-replies');
  await queueText(nora, 'Once');
  await expect.poll(() => listBodies(idris)).toEqual(['Once']);

  const restartedNora = await restartTestMember(server, nora);
  nora.platform.network.setMode('online');

  expect(await listBodies(restartedNora)).toEqual(['Once']);
  expect(await listBodies(idris)).toEqual(['Once']);
  expect(restartedNora.sync.status.getState().refusedCommands).toEqual([]);
});

test('a message that is deleted while queued never reaches the server', async () => {
  const [nora, idris] = await createForum();
  nora.platform.network.setMode('offline');
  const id = await queueText(nora, 'Wrong chat');
  await nora.sync.execute(editMessage, { id, recipientId: null, body: 'Still wrong' });
  await nora.sync.execute(addReaction, { messageId: id, recipientId: null, emoji: '👍' });
  const keptId = await queueText(nora, 'Kept');
  await nora.sync.execute(deleteMessage, { id });

  nora.platform.network.setMode('online');
  await nora.sync.waitUntilSynced();

  expect(await nora.sync.listRows(auditEvents, { action: sendMessage.name })).toMatchObject([{ targetId: keptId }]);
  expect(await listBodies(idris)).toEqual(['Kept']);
  expect(nora.sync.status.getState().refusedCommands).toEqual([]);
});

test('a message sent again under its id is stored once', async () => {
  const [nora, idris] = await createForum();
  const id = await sendText(nora, 'Once');

  await sendText(nora, 'Once', { id });

  expect(await listBodies(idris)).toEqual(['Once']);
});

test('an answer from a device whose clock is ten minutes slow follows the question', async () => {
  const [nora, idris] = await createForum();
  const slowIdris = await restartTestMember(server, idris, { clock: { now: () => Date.now() - 10 * MINUTE_MS } });
  await sendText(nora, 'Question');

  await sendText(slowIdris, 'Answer');

  expect(await listBodies(nora)).toEqual(['Question', 'Answer']);
  expect(await listBodies(slowIdris)).toEqual(['Question', 'Answer']);
});

test('three queued messages keep their order when the first gets no reply', async () => {
  const [nora, idris] = await createForum();
  nora.platform.network.setMode('drop-replies');
  for (const body of ['One', 'Two', 'Three']) await queueText(nora, body);
  await expect.poll(() => listBodies(idris)).toEqual(['One']);

  nora.platform.network.setMode('online');
  await nora.sync.waitUntilSynced();

  expect(await listBodies(idris)).toEqual(['One', 'Two', 'Three']);
});

test('a message of 10,000 characters is delivered', async () => {
  const [nora, idris] = await createForum();

  await sendText(nora, '晚'.repeat(10_000));

  expect(await listBodies(idris)).toEqual(['晚'.repeat(10_000)]);
});

test('a message of 10,001 characters is refused on the device', async () => {
  const [nora] = await createForum();

  await expect(queueText(nora, 'a'.repeat(10_001))).rejects.toThrow('A message holds up to 10,000 characters.');
});

describe('a message queued for a member who is then removed', () => {
  async function queueForRemovedMember() {
    const [nora, idris, mei] = await createForum();
    idris.platform.network.setMode('offline');
    await queueText(idris, 'Coffee?', { recipientId: mei.memberId });
    await removeMember(nora.client.session, mei.memberId);
    const checkInSubmission = submitCheckIn(idris, getPlainDate(Date.now(), 'UTC'), 7);
    await expect.poll(() => idris.sync.status.getState().pendingCount).toBe(2);
    idris.platform.network.setMode('online');
    await checkInSubmission;
    const threadId = getThreadId(idris.memberId, mei.memberId);
    const listFailures = () =>
      listFailedMessages(idris.sync.status.getState().refusedCommands, idris.memberId, threadId);
    return { nora, idris, mei, listFailures };
  }

  test('fails with its text and the cause', async () => {
    const { listFailures } = await queueForRemovedMember();

    expect(listFailures()).toMatchObject([
      { args: { body: 'Coffee?' }, reason: 'That member is no longer in the forum.' },
    ]);
  });

  test('does not block the check-in queued after it', async () => {
    const { idris } = await queueForRemovedMember();

    expect(await listSyncedRows(idris, checkIns)).toHaveLength(1);
  });

  test('is kept when a retry is refused', async () => {
    const { idris, listFailures } = await queueForRemovedMember();

    await expect(retryFailedMessage(idris.sync, listFailures()[0])).rejects.toThrow('no longer in the forum');

    expect(listFailures()).toHaveLength(1);
  });

  test('is delivered by a retry after the member rejoins', async () => {
    const { nora, idris, mei, listFailures } = await queueForRemovedMember();
    await Promise.all([waitForPhase(mei, 'no-forum'), nora.sync.waitUntilSynced()]);
    const rejoinedMei = await inviteAndJoin(nora, mei);
    await idris.sync.waitUntilSynced();

    await retryFailedMessage(idris.sync, listFailures()[0]);

    await expect.poll(() => listBodies(rejoinedMei)).toEqual(['Coffee?']);
    expect(listFailures()).toEqual([]);
  });
});
