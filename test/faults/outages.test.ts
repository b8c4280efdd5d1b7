import { openDatabase } from '@forum/server/db/database';
import { startJobWorker } from '@forum/server/jobs/job-worker';
import { createSmtpMailer } from '@forum/server/mail/smtp-mailer';
import { sql } from 'kysely';
import { afterAll, afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { getPhase, listSharedTexts, queueSharedText, writeSharedText } from '../membership/support/members';
import { createTestForum, createTestUser, openTestClient } from '../support/forum';
import { addJob } from '../support/jobs';
import { startTestServer } from '../support/server';
import { startSmtpMailbox } from './support/smtp-mailbox';
import { startDatabaseProxy, startTcpProxy } from './support/tcp-proxy';

const mailbox = await startSmtpMailbox();
const smtpProxy = await startTcpProxy(() => [{ host: '127.0.0.1', port: mailbox.port }]);
const mailer = createSmtpMailer(`smtp://127.0.0.1:${smtpProxy.port}`, 'forum@example.com');
const server = { ...(await startTestServer({ parts: { mailer }, settings: { RATE_LIMIT_MULTIPLIER: '1' } })), mailbox };
const databaseProxy = await startDatabaseProxy(server.db.url);

afterEach(() => smtpProxy.setRefusing(false));
afterAll(async () => {
  smtpProxy.close();
  databaseProxy.close();
  await Promise.all([server.close(), mailbox.close()]);
});

describe('a dead SMTP server', () => {
  test('gives a clear error, however often the member retries', async () => {
    const { email } = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);
    smtpProxy.setRefusing(true);

    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex += 1) {
      await expect(client.requestSignInCode({ email })).rejects.toThrow('Sign-in unavailable, retry');
    }
  });

  test('does not void the code that was already delivered', async () => {
    const { email } = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);
    await client.requestSignInCode({ email });
    smtpProxy.setRefusing(true);
    await expect(client.requestSignInCode({ email })).rejects.toThrow();

    await client.signInWithCode({ email, code: mailbox.getLatestCode(email) });

    expect(getPhase({ client })).toBe('needs-unlock');
  });

  test('does not prevent signing in with a password', async () => {
    const user = await createTestUser(server, 'Ann Archer');
    const client = await openTestClient(server);
    smtpProxy.setRefusing(true);

    await client.signInWithPassword(user);

    expect(getPhase({ client })).toBe('no-forum');
  });
});

describe('a device whose storage is full', () => {
  const fillStorage = ({ platform }) =>
    vi.spyOn(platform.storage, 'writeBatch').mockRejectedValue(new Error('QuotaExceededError'));
  const createForum = () =>
    createTestForum(server, ['Ann Archer', 'Ben Baker'], { overridePlatform: () => ({ logError: () => undefined }) });

  test('rejects a write with a clear error', async () => {
    const [ann] = await createForum();
    fillStorage(ann);

    await expect(queueSharedText(ann, 'Unsaved')).rejects.toThrow('Free up some space');
  });

  test('reports the failure, and has every row once there is room', async () => {
    const [ann, ben] = await createForum();
    await queueSharedText(ann, 'From Ann');
    const storageSpy = fillStorage(ann);
    await writeSharedText(ben, 'From Ben');
    await expect.poll(() => ann.sync.status.getState().hasStorageFailure).toBe(true);

    storageSpy.mockRestore();

    expect((await listSharedTexts(ann)).sort()).toEqual(['From Ann', 'From Ben']);
  });
});

describe('a database link that stalls inside a transaction', () => {
  async function stallInTransaction() {
    const db = openDatabase(databaseProxy.url, 2000);
    onTestFinished(db.close);
    const transaction = db.kysely.transaction().execute(async (kysely) => {
      await sql`select pg_advisory_xact_lock(1)`.execute(kysely);
      databaseProxy.stallConnections();
    });
    await expect(transaction).rejects.toThrow();
    return db;
  }

  test('is not used again', async () => {
    const db = await stallInTransaction();

    await expect(db.pool.query('select 1')).resolves.toMatchObject({ rowCount: 1 });
  });

  test('releases its locks', async () => {
    await stallInTransaction();

    await expect(server.db.pool.query('select pg_advisory_xact_lock(1)')).resolves.toMatchObject({ rowCount: 1 });
  });
});

test('jobs resume after the database was unreachable as one ended', async () => {
  const run = vi.fn().mockImplementationOnce(async () => {
    databaseProxy.setRefusing(true);
    databaseProxy.dropConnections();
  });
  const context = { ...server.context, db: { ...server.db, url: databaseProxy.url } };
  onTestFinished(startJobWorker({ context, jobs: [{ name: 'test-job', schedule: '0 0 1 1 *', run }] }).stop);
  await addJob(server.db, 'test-job');
  await expect.poll(() => server.logs.join()).toContain('Failed to complete jobs');

  databaseProxy.setRefusing(false);
  await addJob(server.db, 'test-job');

  await expect.poll(() => run.mock.calls.length).toBeGreaterThan(1);
});
