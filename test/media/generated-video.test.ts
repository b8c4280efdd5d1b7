import { randomBytes, randomUUID } from 'node:crypto';
import { downloadContent } from '@forum/core/features/media/download';
import { generateKey } from '@forum/core/keys/derivation';
import { CHUNK_BYTES } from '@forum/core/keys/file-cipher';
import { storeGeneratedVideo } from '@forum/server/features/media/store-generated-video';
import { afterAll, expect, test } from 'vitest';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestVideo } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.close());

const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
const { forumId } = ann.sync;

async function insertPendingRow() {
  const id = randomUUID();
  await server.db.pool.query(
    `insert into media_items (forum_id, id, uploader_id, version, sequence, purpose, created_at, kind,
       generation_status, mime_type, byte_count, width, height, file_key)
     values ($1, $2, $3, 0, 0, 'vault', now(), 'generated_video', 'pending', 'video/mp4', 0, 1280, 720, '')`,
    [forumId, id, ann.memberId],
  );
  return id;
}

function markReady({ id, byteCount }) {
  const statement = "update media_items set generation_status = 'ready', byte_count = $2 where id = $1";
  return server.db.pool.query(statement, [id, byteCount]);
}

async function storeVideo(id, content) {
  const file = { id, fileKey: generateKey(ann.platform.crypto), byteCount: content.length };
  await storeGeneratedVideo(server.context, {
    ...createTestVideo(content),
    ...file,
    forumId,
    uploaderId: ann.memberId,
  });
  return file;
}

test('a device opens the latest video that the server sealed for a row', async () => {
  const id = await insertPendingRow();
  const content = randomBytes(CHUNK_BYTES + 1);
  await storeVideo(id, randomBytes(10));

  const file = await storeVideo(id, content);
  await markReady(file);

  expect(content.equals(await downloadContent(ben.client.session, file))).toBe(true);
});

test('a row cannot become ready without its file', async () => {
  await expect(markReady({ id: await insertPendingRow(), byteCount: 10 })).rejects.toThrow('no matching complete blob');
});

test("a generated video never replaces another row's file", async () => {
  const { id } = await addTestVaultItem(ann);

  await expect(storeVideo(id, randomBytes(10))).rejects.toThrow('requires an id that has no stored file');
});
