import { deleteUpdate, editSharedUpdate, shareUpdate, unshareUpdate } from '@forum/core/features/updates/commands';
import { EMPTY_DRAFT, toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { sharedUpdates } from '@forum/core/features/updates/tables';
import { afterAll, expect, test } from 'vitest';
import { syncMembers } from '../meetings/support/meeting-builders';
import { createTrafficRecorder } from '../registry/support/traffic-recorder';
import { createFaultyNetwork } from '../support/faulty-network';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';
import { MONTH } from './support';

const server = await startTestServer();
afterAll(server.close);

function buildUpdate(topic: string, month = MONTH) {
  return { month, content: toUpdateContent({ ...EMPTY_DRAFT, topic }) };
}

/** Returns an author whose share of "Regretted" is in the outbox. */
async function queueShare(networkMode = 'offline') {
  const { sentFrames, wrapNetwork } = createTrafficRecorder();
  const [reader, author] = await createTestForum(server, ['Nora', 'Idris'], {
    overridePlatform: ({ network }) => ({ network: createFaultyNetwork(wrapNetwork(network)) }),
  });
  author.platform.network.setMode(networkMode);
  await author.sync.execute(shareUpdate, buildUpdate('Regretted'));
  return {
    sync: author.sync,
    sentFrames,
    listSharedTopics: async () => (await reader.sync.listRows(sharedUpdates)).map(({ content }) => content.topic),
    reconnectAuthor: async () => {
      author.platform.network.setMode('online');
      await syncMembers(author, reader);
    },
  };
}

test.each([unshareUpdate, deleteUpdate])('$name keeps a queued share and edit on the device', async (command) => {
  const { sync, sentFrames, reconnectAuthor } = await queueShare();
  await sync.execute(editSharedUpdate, buildUpdate('Also regretted'));
  await sync.execute(command, { month: MONTH, revisionIds: [] });

  await reconnectAuthor();

  expect(sentFrames.join()).toContain(command.name);
  expect(sentFrames.join()).not.toContain('"content"');
  expect(sync.status.getState().refusedCommands).toEqual([]);
});

test('unsharing retracts neither a later share nor that of another month', async () => {
  const { sync, listSharedTopics, reconnectAuthor } = await queueShare();
  await sync.execute(shareUpdate, buildUpdate('December', '2026-12'));
  await sync.execute(unshareUpdate, { month: MONTH });
  await sync.execute(shareUpdate, buildUpdate('Reworded'));

  await reconnectAuthor();

  expect(await listSharedTopics()).toEqual(['December', 'Reworded']);
});

test('unsharing removes a share whose receipt was lost', async () => {
  const { sync, listSharedTopics, reconnectAuthor } = await queueShare('drop-replies');
  await expect.poll(listSharedTopics).toEqual(['Regretted']);
  await sync.execute(unshareUpdate, { month: MONTH });

  await reconnectAuthor();

  expect(await listSharedTopics()).toEqual([]);
});
