import { leaveForum } from '@forum/core/features/membership/operations';
import { deleteUpdate, editSharedUpdate, saveDraft } from '@forum/core/features/updates/commands';
import { readAllOwnUpdates } from '@forum/core/features/updates/draft';
import { EMPTY_DRAFT, toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { draftRevisions, sharedUpdates } from '@forum/core/features/updates/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { describe, expect, test } from 'vitest';
import { getSyncClient } from '../../dev/headless-forum';
import { createForum, server, setNetworkMode } from '../meetings/support/forum-fixture';
import { syncMembers } from '../meetings/support/meeting-builders';
import { recoverWithVouch } from '../membership/support/members';
import { createTrafficRecorder } from '../registry/support/traffic-recorder';
import { addTestMember, createOfflineNetwork, createTestForum, restartTestMember } from '../support/forum';
import { MONTH, openEditor, saveValues, writeAndShare, writeDraft } from './support';

const VALUES = { topic: 'Succession', 'family.rating': 7 };

async function listSharedTopics({ sync }) {
  return (await sync.listRows(sharedUpdates)).map(({ content }) => content.topic);
}

describe('a draft', () => {
  test('reaches neither the Moderator nor a later member in any frame', async () => {
    const { receivedFrames, wrapNetwork } = createTrafficRecorder();
    const recordedDevice = { overridePlatform: ({ network }) => ({ network: wrapNetwork(network) }) };
    const [moderator] = await createTestForum(server, ['Nora'], recordedDevice);
    const author = await addTestMember(server, moderator, 'Idris');

    await (await writeDraft(author, VALUES, '2026-12')).deleteUpdate();
    await writeDraft(author, VALUES);
    await syncMembers(moderator, await addTestMember(server, moderator, 'Mei', recordedDevice));

    expect(receivedFrames.join()).toContain(author.memberId);
    expect(receivedFrames.join()).not.toMatch(/"update\.|\["update_draft_revisions"|"month"/);
  });

  test('cannot be replaced or deleted by another member', async () => {
    const [moderator, author] = await createForum();
    await writeDraft(author, VALUES);
    const ids = (await author.sync.listRows(draftRevisions)).map(({ id }) => id);

    await moderator.sync.execute(saveDraft, { month: MONTH, revisions: [], replacedIds: ids });
    await moderator.sync.execute(deleteUpdate, { month: MONTH, revisionIds: ids });
    await syncMembers(moderator, author);

    expect(await author.sync.listRows(draftRevisions)).toHaveLength(2);
  });
});

describe('a shared update', () => {
  test('is readable by a member who joins later', async () => {
    const [moderator, author] = await createForum();
    await writeAndShare(author, VALUES);

    const newcomer = await addTestMember(server, moderator, 'Mei');
    await syncMembers(newcomer);

    expect(await listSharedTopics(newcomer)).toEqual(['Succession']);
  });

  test('is not changed by an autosave', async () => {
    const [reader, author] = await createForum();
    const editor = await writeAndShare(author, VALUES);

    await saveValues(editor, { topic: 'Not ready yet' });
    await syncMembers(author, reader);

    expect(await reader.sync.listRows(sharedUpdates)).toMatchObject([
      { content: { topic: 'Succession' }, editedAt: null },
    ]);
  });

  test('is marked and audited at each saved edit', async () => {
    const [moderator, author] = await createForum();
    await writeAndShare(author, VALUES);

    for (const topic of ['Second', 'Third']) {
      await author.sync.execute(editSharedUpdate, {
        month: MONTH,
        content: toUpdateContent({ ...EMPTY_DRAFT, topic }),
      });
    }
    await syncMembers(author, moderator);

    const expected = { content: { topic: 'Third' }, editedAt: expect.any(String) };
    expect(await moderator.sync.listRows(sharedUpdates)).toMatchObject([expected]);
    expect(await moderator.sync.listRows(auditEvents, { action: editSharedUpdate.name })).toHaveLength(2);
  });

  test('is deleted together with its draft', async () => {
    const [reader, author] = await createForum();

    await (await writeAndShare(author, VALUES)).deleteUpdate();
    await syncMembers(author, reader);

    expect(await listSharedTopics(reader)).toEqual([]);
    expect(await readAllOwnUpdates(author.sync)).toEqual([]);
  });

  test.each([
    [false, ['Succession']],
    [true, []],
  ])('after leaving with erasesContent=%s, the forum has %j', async (erasesContent, expectedTopics) => {
    const [reader, author] = await createForum();
    await writeAndShare(author, VALUES);

    await leaveForum(author.client.session, { erasesContent });
    await syncMembers(reader);

    expect(await listSharedTopics(reader)).toEqual(expectedTopics);
  });
});

describe('unsharing', () => {
  test.each(['online', 'offline'])('removes the update from the storage of a device that was %s', async (mode) => {
    const [reader, author] = await createForum();
    const editor = await writeAndShare(author, VALUES);
    await expect.poll(() => listSharedTopics(reader)).toEqual(['Succession']);

    setNetworkMode(reader, mode);
    await editor.unshareUpdate();
    await syncMembers(author);
    setNetworkMode(reader, 'online');
    await syncMembers(reader);

    const restartedReader = await restartTestMember(server, reader, { network: createOfflineNetwork(server) });
    expect(await listSharedTopics(restartedReader)).toEqual([]);
  });

  test('leaves the author a private draft', async () => {
    const [author] = await createForum();

    await (await writeAndShare(author, VALUES)).unshareUpdate();

    expect(await readAllOwnUpdates(author.sync)).toMatchObject([
      { content: { topic: 'Succession' }, shared: undefined },
    ]);
  });
});

describe('after the account key is lost', () => {
  async function recoverAuthor() {
    const [moderator, author] = await createForum();
    await writeAndShare(author, VALUES);
    const sync = getSyncClient((await recoverWithVouch(server, moderator, author)).client);
    return { sync, editor: await openEditor({ sync }) };
  }

  test('editing one field of a shared update keeps the other fields', async () => {
    const { editor } = await recoverAuthor();

    await saveValues(editor, { topic: 'Reworded' });

    expect(editor.state.getState().values).toMatchObject({ ...VALUES, topic: 'Reworded' });
  });

  test('unsharing keeps the text as a draft', async () => {
    const { sync, editor } = await recoverAuthor();

    await editor.unshareUpdate();

    expect(await readAllOwnUpdates(sync)).toMatchObject([{ content: { topic: 'Succession' }, shared: undefined }]);
  });
});
