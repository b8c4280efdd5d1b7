import { sendRsvp } from '@forum/core/features/attendance/commands';
import { cancelMeeting, editMeeting, scheduleMeeting } from '@forum/core/features/meetings/commands';
import { addMinutes } from '@forum/core/features/meetings/schedule';
import { setEmailPreference } from '@forum/core/features/notifications/commands';
import { beforeEach, expect, test, vi } from 'vitest';
import { executeAndSync } from '../chat/support';
import { buildMeeting, createMeeting } from '../meetings/support/meeting-builders';
import { listAddresses, listRecipients, startEmailFixture } from './email-fixture';

const fixture = await startEmailFixture();
const { server } = fixture;

let nora;
/** Thursday 4 March 2027 at 13:00 in New York. */
let meeting;

beforeEach(async () => {
  [nora] = fixture.members;
  meeting = await createMeeting(nora, 3);
});

function runJobAt(newYorkDateTime) {
  server.clock.setTime(Date.parse(`${newYorkDateTime}:00-05:00`));
  return fixture.collectMails(() => server.runJob('send-meeting-emails'));
}

test('emails every member at 9:00 on the day before, in the meeting’s time zone', async () => {
  expect(await runJobAt('2027-03-03T08:45')).toEqual([]);
  expect(listRecipients(await runJobAt('2027-03-03T09:00'))).toEqual(listAddresses(...fixture.members));
});

test('gives the date, and no name, title or place', async () => {
  const [{ subject, text }] = await runJobAt('2027-03-03T09:00');

  expect(subject).toBe('You have a meeting tomorrow');
  expect(text).toContain('Thursday, March 4');
  expect(text).not.toMatch(/Nora|Idris|Mei|Larkfield|Monthly|Library/);
});

test('does not email again after a move within the day', async () => {
  await runJobAt('2027-03-03T09:00');

  await executeAndSync(nora, editMeeting, { ...meeting, startsAt: addMinutes(meeting.startsAt, 60) });

  expect(await runJobAt('2027-03-04T09:00')).toEqual([]);
});

test('emails again after a move to another day', async () => {
  await runJobAt('2027-03-03T09:00');

  await executeAndSync(nora, editMeeting, { ...buildMeeting(nora, 2), id: meeting.id });

  expect(await runJobAt('2027-03-04T09:00')).toHaveLength(3);
});

test('sends one email for two meetings on one day', async () => {
  await executeAndSync(nora, scheduleMeeting, buildMeeting(nora, 3));

  expect(await runJobAt('2027-03-03T09:00')).toHaveLength(3);
  expect(await runJobAt('2027-03-03T09:15')).toEqual([]);
});

test('sends nothing for a cancelled meeting', async () => {
  await executeAndSync(nora, cancelMeeting, { id: meeting.id });

  expect(await runJobAt('2027-03-03T09:00')).toEqual([]);
});

test('sends nothing once the meeting has started', async () => {
  expect(await runJobAt('2027-03-04T13:15')).toEqual([]);
});

test('skips a member who has disabled these emails', async () => {
  await executeAndSync(nora, setEmailPreference, { kind: 'meetings', isEnabled: false });

  expect(listRecipients(await runJobAt('2027-03-03T09:00'))).toEqual(listAddresses(...fixture.members.slice(1)));
});

test('skips a member who has declined the meeting', async () => {
  await executeAndSync(nora, sendRsvp, { meetingId: meeting.id, startsAt: meeting.startsAt, isAttending: false });

  expect(listRecipients(await runJobAt('2027-03-03T09:00'))).toEqual(listAddresses(...fixture.members.slice(1)));
});

test('sends the email on the meeting’s day after an SMTP outage', async () => {
  const sendMail = vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(new Error('Connection refused'));
  await runJobAt('2027-03-03T09:00');
  sendMail.mockRestore();

  const mails = await runJobAt('2027-03-04T07:00');

  expect(mails.map(({ subject }) => subject)).toEqual(Array(3).fill('You have a meeting today'));
});
