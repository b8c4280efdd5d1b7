import { DAY_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { dumpDatabase } from '../../../test/support/database-dump';
import { startTestServer } from '../../../test/support/server';
import { sendAccountNotice } from './account-notices';

const USER = { email: 'ann@example.com' };

const sendMail = vi.fn();
const server = await startTestServer({ parts: { mailer: { sendMail } } });
afterAll(server.close);

beforeEach(async () => {
  await server.db.kysely.deleteFrom('accountNotices').execute();
  sendMail.mockReset().mockRejectedValueOnce(new Error('SMTP is down'));
  await sendAccountNotice(server.context, USER, 'New sign-in', 'Your account was signed in.');
  await expect.poll(() => sendMail).toHaveBeenCalled();
  sendMail.mockClear();
});

async function runJobAfter(delayMs: number) {
  server.clock.advanceTime(delayMs);
  await server.runJob('resend-account-notices');
}

it('a notice that failed is sent once after the outage', async () => {
  await runJobAfter(5 * MINUTE_MS);
  await runJobAfter(5 * MINUTE_MS);

  expect(sendMail.mock.calls).toMatchObject([[{ to: USER.email, subject: 'New sign-in' }]]);
});

it('a notice is dropped after seven days', async () => {
  await runJobAfter(7 * DAY_MS);

  expect(sendMail).not.toHaveBeenCalled();
});

it('a stored notice does not reveal its address', async () => {
  expect(await dumpDatabase(server.db)).not.toContain(USER.email);
});
