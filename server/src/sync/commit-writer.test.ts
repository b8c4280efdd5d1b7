import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../test/support/database';
import { CommitWriter } from './commit-writer';
import { ANNOUNCEMENT_CHANNEL } from './process-bus';

const db = await createTestDatabase();
afterAll(db.close);
const writer = new CommitWriter(db);

async function createForumId() {
  const forumId = randomUUID();
  await db.pool.query('insert into forum_versions values ($1, 0, $1)', [forumId]);
  return forumId;
}

function writeVersion(forumId, version) {
  const receipt = { forum_id: forumId, id: randomUUID(), version, actor_id: null, refusal: null };
  return writer.writeCommit({ receipt, writes: [], notification: forumId }, undefined);
}

async function openConnection() {
  const connection = await db.pool.connect();
  onTestFinished(() => connection.release(true));
  return connection;
}

async function countBlockedQueries() {
  const text = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  return (await db.pool.query(text)).rowCount;
}

test('a group announces only the commits that took effect', async () => {
  const [conflictingForumId, forumId] = [await createForumId(), await createForumId()];
  const listener = await openConnection();
  const payloads = [];
  listener.on('notification', ({ payload }) => payloads.push(payload));
  await listener.query(`listen ${ANNOUNCEMENT_CHANNEL}`);

  const results = await Promise.all([writeVersion(conflictingForumId, 7), writeVersion(forumId, 1)]);

  expect(results).toEqual([false, true]);
  await expect.poll(() => payloads).toEqual([forumId]);
});

test("a group that waits for a lock does not block another forum's commit", async () => {
  const [lockedForumId, forumId] = [await createForumId(), await createForumId()];
  const lockHolder = await openConnection();
  await lockHolder.query('begin');
  await lockHolder.query('select from forum_versions where forum_id = $1 for update', [lockedForumId]);
  const blockedWrite = writeVersion(lockedForumId, 1);
  await expect.poll(countBlockedQueries).toBe(1);

  expect(await writeVersion(forumId, 1)).toBe(true);

  await lockHolder.query('rollback');
  await blockedWrite;
});
