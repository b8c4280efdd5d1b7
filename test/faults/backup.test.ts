import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { downloadContent } from '@forum/core/features/media/download';
import { removeMember } from '@forum/core/features/membership/operations';
import { forums } from '@forum/core/sync/system-tables';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  getSealer,
  listSharedTexts,
  queueSharedText,
  signInWithPassword,
  writeSharedText,
} from '../membership/support/members';
import { createEmptyTestDatabase } from '../support/database';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, createTestPhoto } from '../support/media';
import { createDeployment } from './support/deployment';

// Follows the procedure in docs/operating.md.

const runProgram = promisify(execFile);
const PHOTO_CONTENT = randomBytes(1_500_000);

const deployment = await createDeployment();
const restoredDb = await createEmptyTestDatabase();
deployment.addCleanup(restoredDb.close);
afterAll(deployment.close);

let ann, ben, photo, otherModerator, removedMember;

beforeAll(async () => {
  const server = await deployment.startServer();
  [ann, ben] = await createTestForum(deployment, ['Ann Archer', 'Ben Baker']);
  [otherModerator, removedMember] = await createTestForum(deployment, ['Cleo Cruz', 'Dev Desai']);
  photo = await addTestVaultItem(ann, createTestPhoto(PHOTO_CONTENT, 'thumbnail'));
  await writeSharedText(ann, 'Before the dump');

  const dumpPath = path.join(deployment.directory, 'forum.dump');
  const blobCopyDirectory = path.join(deployment.directory, 'blob-copy');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, deployment.db.url]);
  await cp(deployment.blobDirectory, blobCopyDirectory, { recursive: true });

  await writeSharedText(ben, 'After the dump');
  await ann.sync.waitUntilSynced();
  await removeMember(otherModerator.client.session, removedMember.memberId);
  await otherModerator.sync.waitUntilSynced();
  await server.stop('SIGKILL');
  await queueSharedText(ben, 'In the outbox');

  await runProgram('pg_restore', ['--single-transaction', '--no-owner', `--dbname=${restoredDb.url}`, dumpPath]);
  await deployment.startServer({ DATABASE_URL: restoredDb.url, BLOB_DIRECTORY: blobCopyDirectory });
  for (const { sync } of [ben, ann, otherModerator]) await sync.waitUntilSynced();
});

test('devices that were ahead show the dump and what was in an outbox', async () => {
  for (const member of [ann, ben]) expect(await listSharedTexts(member)).toEqual(['Before the dump', 'In the outbox']);
});

test('a new device signs in and opens a restored file', async () => {
  const { client } = await signInWithPassword(deployment, ben);

  expect(PHOTO_CONTENT.equals(await downloadContent(client.session, photo))).toBe(true);
});

test("the Moderator's device learns of the restore", () => {
  expect(ann.sync.getLoadedRows(forums)[0].restoredAt).not.toBeNull();
});

test("the Moderator's device names a member whose removal was undone", () => {
  expect(getSealer(otherModerator).status.getState().unapprovedMemberIds).toEqual([removedMember.memberId]);
});

test('the audit trail is still append-only', async () => {
  await expect(restoredDb.pool.query('delete from audit_events')).rejects.toThrow('append-only');
});
