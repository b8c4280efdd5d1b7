import { deleteDeepDive, moveDeepDive, setConfidentiality } from '@forum/core/features/deep-dives/commands';
import { buildPlacementArgs } from '@forum/core/features/deep-dives/planning';
import { deepDives } from '@forum/core/features/deep-dives/tables';
import { editAgendaItem, removeAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { buildScheduleArgs } from '@forum/core/features/parking-lot/agenda';
import { deleteParkingItem, scheduleParkingItem } from '@forum/core/features/parking-lot/commands';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { describe, expect, test } from 'vitest';
import { executeAndSync, listSyncedRows } from '../chat/support';
import { createForum } from '../meetings/support/forum-fixture';
import { addAgendaItem, createMeeting, lockWithAction } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import { createPreparedDeepDive } from './fixture';
import { createDeepDive, listNoteTexts } from './support';

const listAgendaTitles = async (member) => (await listSyncedRows(member, agendaItems)).map(({ title }) => title);

describe('planning', () => {
  test('adds an agenda item with the presenter, and links the parking item', async () => {
    const { otherMember, deepDive } = await createPreparedDeepDive();
    const { meetingId, presenterId } = deepDive;

    expect(await listSyncedRows(otherMember, agendaItems)).toMatchObject([
      { title: 'Deep dive: Succession', meetingId, presenterId },
    ]);
    expect(await listSyncedRows(otherMember, parkingItems)).toMatchObject([{ meetingId }]);
  });

  test('takes over an unassigned deep dive on the agenda', async () => {
    const [planner] = await createForum();
    const meeting = await createMeeting(planner);
    for (const title of ['Deep dive', 'Closing round']) await addAgendaItem(planner, meeting.id, title);

    await createDeepDive(planner, { meetingId: meeting.id });

    expect(await listAgendaTitles(planner)).toEqual(['Deep dive: Succession', 'Closing round']);
  });

  test('takes over the agenda item of a parking item that is already on the agenda', async () => {
    const [planner] = await createForum();
    const meeting = await createMeeting(planner);
    const item = await parkItem(planner, 'Succession');
    await planner.sync.execute(scheduleParkingItem, buildScheduleArgs(item, meeting.id));

    await createDeepDive(planner, { meetingId: meeting.id, parkingItemId: item.id });

    expect(await listAgendaTitles(planner)).toEqual(['Deep dive: Succession']);
  });

  test('refuses a second deep dive for one parking item', async () => {
    const { otherMember, deepDive } = await createPreparedDeepDive();
    await expect(createDeepDive(otherMember, { parkingItemId: deepDive.parkingItemId })).rejects.toThrow('already has');
  });

  test('refuses the presenter as coach', async () => {
    const [planner] = await createForum();
    await expect(createDeepDive(planner, { coachId: planner.memberId })).rejects.toThrow('other than the presenter');
  });
});

test.each([
  { event: 'a removed agenda item', command: removeAgendaItem, idColumn: 'agendaItemId' },
  { event: 'a cancelled meeting', command: cancelMeeting, idColumn: 'meetingId' },
])('$event unschedules the deep dive and keeps its sheet', async ({ command, idColumn }) => {
  const { moderator, coach, deepDive } = await createPreparedDeepDive();

  await executeAndSync(moderator, command, { id: deepDive[idColumn] });

  expect(await listSyncedRows(coach, deepDives)).toMatchObject([{ meetingId: null, agendaItemId: null }]);
  expect(await listNoteTexts(coach)).toEqual(['Original']);
});

test('a move replaces the agenda item, also after the parking item was deleted', async () => {
  const { moderator, deepDive } = await createPreparedDeepDive();
  const { id: meetingId } = await createMeeting(moderator, 30);
  await executeAndSync(moderator, deleteParkingItem, { id: deepDive.parkingItemId });

  const placement = await buildPlacementArgs(moderator.sync, deepDive, meetingId);
  await executeAndSync(moderator, moveDeepDive, { id: deepDive.id, ...placement });

  expect(await listSyncedRows(moderator, agendaItems)).toMatchObject([{ meetingId }]);
  expect(await listSyncedRows(moderator, deepDives)).toMatchObject([{ meetingId }]);
});

test('a deep dive cannot leave a meeting whose minutes are locked', async () => {
  const { moderator, deepDive } = await createPreparedDeepDive();
  const laterMeeting = await createMeeting(moderator, 30);
  await lockWithAction(moderator, deepDive.meetingId, { text: 'report back', ownerId: null });

  const placement = await buildPlacementArgs(moderator.sync, deepDive, laterMeeting.id);

  await expect(moderator.sync.execute(moveDeepDive, { id: deepDive.id, ...placement })).rejects.toThrow('locked');
});

test('the agenda cannot name a presenter other than that of the deep dive', async () => {
  const { moderator } = await createPreparedDeepDive();
  const [item] = await listSyncedRows(moderator, agendaItems);

  const edit = moderator.sync.execute(editAgendaItem, { ...item, presenterId: moderator.memberId });

  await expect(edit).rejects.toThrow('keeps the presenter');
});

test('only the presenter changes the confidentiality level', async () => {
  const { moderator, deepDive } = await createPreparedDeepDive();
  const change = moderator.sync.execute(setConfidentiality, { id: deepDive.id, confidentiality: 'meeting' });
  await expect(change).rejects.toThrow('Only the presenter');
});

describe('deletion', () => {
  test('by the presenter removes the sheet and the agenda item', async () => {
    const { presenter, coach, deepDive } = await createPreparedDeepDive();

    await presenter.sync.execute(deleteDeepDive, { id: deepDive.id });

    expect(await listNoteTexts(coach)).toEqual([]);
    expect(await listAgendaTitles(coach)).toEqual([]);
  });

  test('by the planner succeeds while the sheet is empty', async () => {
    const [, planner, presenter] = await createForum();
    const { id } = await createDeepDive(planner, { presenterId: presenter.memberId });

    await planner.sync.execute(deleteDeepDive, { id });

    expect(await listSyncedRows(presenter, deepDives)).toEqual([]);
  });

  test('by the Moderator is refused once the sheet has a note', async () => {
    const { moderator, deepDive } = await createPreparedDeepDive();
    await expect(moderator.sync.execute(deleteDeepDive, { id: deepDive.id })).rejects.toThrow('preparation has begun');
  });
});
