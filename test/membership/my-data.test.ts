import { sendMessage } from '@forum/core/features/chat/commands';
import { messages } from '@forum/core/features/chat/tables';
import { closeForum, leaveForum } from '@forum/core/features/membership/operations';
import { exportMyData } from '@forum/core/features/my-data/data-export';
import { saveDraft, shareUpdate } from '@forum/core/features/updates/commands';
import { EMPTY_DRAFT, toUpdateContent } from '@forum/core/features/updates/draft-fields';
import { sharedUpdates } from '@forum/core/features/updates/tables';
import { saveCheckIn } from '@forum/core/features/wellness/check-ins';
import { mapDimensions } from '@forum/core/features/wellness/scores';
import { auditEvents } from '@forum/core/sync/system-tables';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, readStoredFiles } from '../support/media';
import { startTestServer } from '../support/server';

const TODAY = '2026-04-01';

const server = await startTestServer();
afterAll(server.close);

const createForum = () => createTestForum(server, ['Ann Archer', 'Ben Baker']);
const writeCheckIn = ({ sync }, date, note) => saveCheckIn(sync, { date, note, scores: mapDimensions(() => 7) });
const writeMessage = ({ sync }, body) => sync.execute(sendMessage, { id: sync.generateId(), recipientId: null, body });

function sharePeak({ sync }, text) {
  const content = toUpdateContent({ ...EMPTY_DRAFT, 'business.peak': text });
  return sync.execute(shareUpdate, { month: '2026-03', content });
}

async function countStoredFiles(id: string) {
  await server.runJob('erase-unused-blobs');
  return (await readStoredFiles(server, id)).length;
}

describe('the download', () => {
  it('lists check-ins in date order', async () => {
    const [ann] = await createForum();
    await writeCheckIn(ann, '2026-03-02', 'Second');
    await writeCheckIn(ann, '2026-03-01', 'Café 晚餐');

    const text = await exportMyData(ann.client.session, TODAY);

    expect(text).toMatch(/March 1, 2026\nBusiness 7, .*\nCafé 晚餐\n\nMonday, March 2, 2026/);
  });

  it('holds the member’s own shared updates and no others', async () => {
    const [ann, ben] = await createForum();
    await sharePeak(ann, 'Won a contract');
    await sharePeak(ben, 'Hired a CFO');
    await ben.sync.waitUntilSynced();

    const text = await exportMyData(ann.client.session, TODAY);

    expect(text.match(/Peak: .*/g)).toEqual(['Peak: Won a contract']);
  });

  it('holds drafts', async () => {
    const [{ client, sync }] = await createForum();
    const revision = { id: sync.generateId(), entry: { field: 'family.valley', value: 'Dad is ill' } } as const;
    await sync.execute(saveDraft, { month: '2026-03', revisions: [revision], replacedIds: [] });

    expect(await exportMyData(client.session, TODAY)).toMatch(/March 2026 \(draft\)\n-+\n\nFamily\nValley: Dad is ill/);
  });

  it('is audited for its author alone', async () => {
    const [ann, ben] = await createForum();

    await exportMyData(ben.client.session, TODAY);

    await ann.sync.waitUntilSynced();
    expect(await ben.sync.listRows(auditEvents, { action: 'my_data.exported' })).toHaveLength(1);
    expect(await ann.sync.listRows(auditEvents, { action: 'my_data.exported' })).toHaveLength(0);
  });
});

describe('leaving with erasure', () => {
  it('erases the leaver’s messages and no others', async () => {
    const [ann, ben] = await createForum();
    await writeMessage(ann, 'From Ann');
    await writeMessage(ben, 'From Ben');

    await leaveForum(ben.client.session, { erasesContent: true });

    await ann.sync.waitUntilSynced();
    expect(await ann.sync.listRows(messages)).toMatchObject([{ body: 'From Ann' }]);
  });

  it('erases the leaver’s updates and no others', async () => {
    const [ann, ben] = await createForum();
    await sharePeak(ann, 'Won a contract');
    await sharePeak(ben, 'Hired a CFO');

    await leaveForum(ben.client.session, { erasesContent: true });

    await ann.sync.waitUntilSynced();
    expect(await ann.sync.listRows(sharedUpdates)).toMatchObject([{ memberId: ann.memberId }]);
  });

  it('erases the files of the leaver’s uploads and no others', async () => {
    const [ann, ben] = await createForum();
    const [keptItem, erasedItem] = [await addTestVaultItem(ann), await addTestVaultItem(ben)];

    await leaveForum(ben.client.session, { erasesContent: true });

    expect(await countStoredFiles(erasedItem.id)).toBe(0);
    expect(await countStoredFiles(keptItem.id)).toBeGreaterThan(0);
  });
});

it('leaving without erasure keeps messages, those still queued included', async () => {
  const [ann, ben] = await createForum();
  await writeMessage(ben, 'Goodbye');

  await leaveForum(ben.client.session);

  await expect.poll(() => ann.sync.listRows(messages)).toMatchObject([{ body: 'Goodbye' }]);
});

it('closing the forum erases its files', async () => {
  const [ann] = await createTestForum(server, ['Ann Archer']);
  await addTestVaultItem(ann);

  await closeForum(ann.client.session, { currentPassword: ann.password });

  expect(await countStoredFiles(ann.sync.forumId)).toBe(0);
});
