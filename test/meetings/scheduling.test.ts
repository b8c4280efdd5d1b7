import { createCalendarEntry } from '@forum/core/features/meetings/calendar/calendar-entry';
import { serializeICalendar } from '@forum/core/features/meetings/calendar/icalendar';
import { cancelMeeting, editMeeting, scheduleMeeting } from '@forum/core/features/meetings/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import { updateRow } from '@forum/core/sync/changes';
import { forums } from '@forum/core/sync/system-tables';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import type { TestMember } from '../support/forum';
import { createForum, server } from './support/forum-fixture';
import { buildMeeting, createMeeting, syncMembers } from './support/meeting-builders';

async function exportCalendarEvent({ sync }: TestMember) {
  const entries = (await sync.listRows(meetings)).map((meeting) =>
    createCalendarEntry(meeting, { includesTitle: false }),
  );
  const [event] = ICAL.Component.fromString(serializeICalendar(entries, new Date())).getAllSubcomponents('vevent');
  return new ICAL.Event(event);
}

test('any member schedules a meeting, and the others receive it', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(b);
  await syncMembers(a);
  expect(await a.sync.listRows(meetings)).toMatchObject([{ ...meeting, status: 'scheduled', schedulerId: b.memberId }]);
});

test('a meeting must end after it starts', async () => {
  const [a] = await createForum();
  const meeting = buildMeeting(a);
  await expect(a.sync.execute(scheduleMeeting, { ...meeting, endsAt: meeting.startsAt })).rejects.toThrow(
    'End after the start.',
  );
});

test('the scheduler and the Moderator can change a meeting', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(b);
  await b.sync.execute(editMeeting, { ...meeting, title: 'Retreat' });
  await syncMembers(a, b);
  await a.sync.execute(cancelMeeting, { id: meeting.id });
  await syncMembers(a, b);
  expect(await b.sync.listRows(meetings)).toMatchObject([{ title: 'Retreat', status: 'cancelled' }]);
});

test('no other member can change a meeting', async () => {
  const [, b, c] = await createForum();
  const meeting = await createMeeting(b);
  await syncMembers(c);
  await expect(c.sync.execute(editMeeting, meeting)).rejects.toThrow('can edit it');
  await expect(c.sync.execute(cancelMeeting, { id: meeting.id })).rejects.toThrow('can cancel it');
});

test('a meeting moved by a new Moderator keeps its calendar UID and gets a higher SEQUENCE', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(a);
  const originalEvent = await exportCalendarEvent(a);
  const changes = [updateRow(forums, a.sync.forumId, { moderatorId: b.memberId })];
  await server.context.engine.commit(a.sync.forumId, () => ({ changes }));
  await syncMembers(b);

  await b.sync.execute(editMeeting, { ...buildMeeting(b, 8), id: meeting.id });
  await syncMembers(a, b);

  const movedEvent = await exportCalendarEvent(a);
  expect(movedEvent.uid).toBe(originalEvent.uid);
  expect(movedEvent.sequence).toBeGreaterThan(originalEvent.sequence);
});
