import { afterAll, afterEach, beforeEach, vi } from 'vitest';
import { createTestForum } from '../support/forum';
import { startTestServer } from '../support/server';

/** Starts a server and, for each test, its only forum, on Monday 1 March 2027 at 12:00 UTC. */
export async function startEmailFixture() {
  const server = await startTestServer();
  const fixture = {
    server,
    members: [],
    /** Runs `task` and returns the mails that the mailer accepted meanwhile. */
    async collectMails(task) {
      const startIndex = server.mailbox.mails.length;
      await task();
      return server.mailbox.mails.slice(startIndex);
    },
  };

  beforeEach(async () => {
    server.clock.setTime(Date.parse('2027-03-01T12:00:00Z'));
    fixture.members = await createTestForum(server, ['Nora', 'Idris', 'Mei'], { name: 'Larkfield' });
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    await Promise.all(fixture.members.map(({ client }) => client.close()));
    await server.db.pool.query('delete from forum_versions');
  });
  afterAll(() => server.close());
  return fixture;
}

export function listRecipients(mails) {
  return mails.map(({ to }) => to).sort();
}

export function listAddresses(...members) {
  return members.map(({ email }) => email).sort();
}
