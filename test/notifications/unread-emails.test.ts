import { markThreadRead, setThreadRetention } from '@forum/core/features/chat/commands';
import { messages } from '@forum/core/features/chat/tables';
import { leaveForum } from '@forum/core/features/membership/operations';
import { markUpdatesRead, setEmailPreference } from '@forum/core/features/notifications/commands';
import { emailPreferences } from '@forum/core/features/notifications/tables';
import { sharedUpdates } from '@forum/core/features/updates/tables';
import { HOUR_MS } from '@forum/core/time/plain-date';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { executeAndSync, listSyncedRows, sendText } from '../chat/support';
import { addTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import { MONTH, writeAndShare } from '../updates/support';
import { listAddresses, listRecipients, startEmailFixture } from './email-fixture';

const JOB_NAME = 'send-unread-emails';
const fixture = await startEmailFixture();
const { server } = fixture;

let nora;
let idris;
let mei;

beforeEach(() => {
  [nora, idris, mei] = fixture.members;
});

function runJobAfterHours(hourCount) {
  server.clock.advanceTime(hourCount * HOUR_MS);
  return fixture.collectMails(() => server.runJob(JOB_NAME));
}

function sendToNora() {
  return sendText(idris, 'The offer came in', { recipientId: nora.memberId });
}

test('emails everyone but the sender once a message has waited four hours', async () => {
  await sendText(idris, 'Hello');

  expect(await runJobAfterHours(3)).toEqual([]);
  expect(listRecipients(await runJobAfterHours(1))).toEqual(listAddresses(nora, mei));
});

test('emails only the recipient of a direct message, with no name or content', async () => {
  await sendToNora();

  const mails = await runJobAfterHours(4);

  expect(listRecipients(mails)).toEqual([nora.email]);
  expect(mails[0].subject + mails[0].text).not.toMatch(/Nora|Idris|Larkfield|offer/);
});

test('sends nothing for a message that has been read', async () => {
  await sendToNora();
  const [{ sequence }] = await listSyncedRows(nora, messages);
  await executeAndSync(nora, markThreadRead, { peerId: idris.memberId, lastReadSequence: sequence });

  expect(await runJobAfterHours(4)).toEqual([]);
});

test('emails the members who have not opened a shared update', async () => {
  await writeAndShare(idris, { topic: 'Succession' });
  const [{ sequence }] = await listSyncedRows(mei, sharedUpdates);
  await executeAndSync(mei, markUpdatesRead, { month: MONTH, lastReadSequence: sequence });

  expect(listRecipients(await runJobAfterHours(4))).toEqual([nora.email]);
});

test('never emails again about anything that was waiting at the last email', async () => {
  await sendToNora();
  await runJobAfterHours(3);
  await sendToNora();
  expect(await runJobAfterHours(1)).toHaveLength(1);

  expect(await runJobAfterHours(48)).toEqual([]);
});

test('delays the email for a later message until a day has passed', async () => {
  await sendToNora();
  await runJobAfterHours(4);
  await sendToNora();

  expect(await runJobAfterHours(23)).toEqual([]);
  expect(await runJobAfterHours(1)).toHaveLength(1);
});

test('sends nothing for a message that has expired', async () => {
  await executeAndSync(idris, setThreadRetention, { recipientId: null, retentionDays: 1 });
  await sendText(idris, 'Hello');

  expect(await runJobAfterHours(25)).toEqual([]);
});

test('skips a member who joined after the message, and one who has left', async () => {
  await sendText(idris, 'Hello');
  await addTestMember(server, nora, 'Tomas');
  await leaveForum(mei.client.session);

  expect(listRecipients(await runJobAfterHours(4))).toEqual([nora.email]);
});

test('skips a member who has disabled these emails', async () => {
  await executeAndSync(mei, setEmailPreference, { kind: 'unread', isEnabled: false });
  await executeAndSync(nora, setEmailPreference, { kind: 'meetings', isEnabled: false });
  await sendText(idris, 'Hello');

  expect(listRecipients(await runJobAfterHours(4))).toEqual([nora.email]);
});

test('keeps a member’s preference from the Moderator', async () => {
  await executeAndSync(mei, setEmailPreference, { kind: 'unread', isEnabled: false });

  expect(await listSyncedRows(nora, emailPreferences)).toEqual([]);
});

test('sends each email once when two servers run the job together', async () => {
  const { db, clock, mailbox: mailer } = server;
  const secondServer = await startTestServer({ parts: { db, clock, mailer } });
  onTestFinished(() => secondServer.close());
  await sendText(idris, 'Hello');
  clock.advanceTime(4 * HOUR_MS);

  const mails = await fixture.collectMails(() => Promise.all([server.runJob(JOB_NAME), secondServer.runJob(JOB_NAME)]));

  expect(listRecipients(mails)).toEqual(listAddresses(nora, mei));
});

test('retries a failed email after a backoff, and sends it once', async () => {
  await sendToNora();
  vi.spyOn(server.mailbox, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
  await runJobAfterHours(4);

  expect(await runJobAfterHours(0.25)).toEqual([]);
  expect(await runJobAfterHours(0.25)).toHaveLength(1);
  expect(await runJobAfterHours(48)).toEqual([]);
});

test('ends a run after three consecutive failures, and loses no email', async () => {
  const tomas = await addTestMember(server, nora, 'Tomas');
  await sendText(idris, 'Hello');
  await sendText(nora, 'Hello');
  const sendMail = vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  await runJobAfterHours(4);
  expect(sendMail).toHaveBeenCalledTimes(3);

  sendMail.mockRestore();

  expect(listRecipients(await runJobAfterHours(1))).toEqual(listAddresses(nora, idris, mei, tomas));
});
