import {
  approveAgenda,
  editAgendaItem,
  moveAgendaItem,
  removeAgendaItem,
} from '@forum/core/features/meetings/agenda/commands';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { sortByPosition } from '@forum/core/features/meetings/agenda/timetable';
import { meetings } from '@forum/core/features/meetings/tables';
import { createTemplate, deleteTemplate } from '@forum/core/features/meetings/templates/commands';
import { expect, test } from 'vitest';
import type { TestMember } from '../support/forum';
import { createForum, setNetworkMode } from './support/forum-fixture';
import { addAgendaItem, buildAgendaItem, createMeeting, syncMembers } from './support/meeting-builders';

async function listTitles({ sync }: TestMember) {
  return sortByPosition(await sync.listRows(agendaItems)).map(({ title }) => title);
}

async function isApproved({ sync }: TestMember, meetingId: string) {
  await sync.waitUntilSynced();
  return (await sync.getRow(meetings, meetingId))?.isAgendaApproved;
}

test('an item added offline follows those that others added meanwhile', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(a);
  await syncMembers(b);
  setNetworkMode(b, 'offline');
  await addAgendaItem(b, meeting.id, 'Offline');
  await addAgendaItem(a, meeting.id, 'Online');
  await syncMembers(a);
  setNetworkMode(b, 'online');
  await syncMembers(b);
  expect(await listTitles(b)).toEqual(['Online', 'Offline']);
});

test('an item moves to an index, even after a removal left a gap', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(a);
  const items = await Promise.all(['1', '2', '3', '4'].map((title) => addAgendaItem(a, meeting.id, title)));
  await a.sync.execute(removeAgendaItem, { id: items[0].id });
  await a.sync.execute(moveAgendaItem, { id: items[3].id, toIndex: 1 });
  await syncMembers(a, b);
  expect(await listTitles(b)).toEqual(['2', '4', '3']);
});

test('a change makes an approved agenda a draft again', async () => {
  const [a] = await createForum();
  const { id: meetingId } = await createMeeting(a);
  const item = await addAgendaItem(a, meetingId, 'Updates');
  await a.sync.execute(approveAgenda, { meetingId, agendaRevision: 1 });
  expect(await isApproved(a, meetingId)).toBe(true);
  await a.sync.execute(editAgendaItem, { ...item, durationMinutes: 60 });
  expect(await isApproved(a, meetingId)).toBe(false);
});

test('an approval given offline does not cover a later change', async () => {
  const [a, b] = await createForum();
  const { id: meetingId } = await createMeeting(a);
  await syncMembers(b);
  setNetworkMode(a, 'offline');
  await a.sync.execute(approveAgenda, { meetingId, agendaRevision: 0 });
  await addAgendaItem(b, meetingId, 'Unseen');
  await syncMembers(b);
  setNetworkMode(a, 'online');
  expect(await isApproved(a, meetingId)).toBe(false);
});

test('only the Moderator approves an agenda', async () => {
  const [, b] = await createForum();
  const { id: meetingId } = await createMeeting(b);
  await expect(b.sync.execute(approveAgenda, { meetingId, agendaRevision: 0 })).rejects.toThrow('Only the Moderator');
});

test('a member cannot delete the template of another', async () => {
  const [, b, c] = await createForum();
  const template = buildAgendaItem(b, 'Walk in pairs');
  await b.sync.execute(createTemplate, template);
  await syncMembers(b, c);
  await expect(c.sync.execute(deleteTemplate, { id: template.id })).rejects.toThrow('whoever wrote a template');
});
