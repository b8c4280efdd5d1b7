import { removeAgendaItem } from '@forum/core/features/meetings/agenda/commands';
import { agendaItems } from '@forum/core/features/meetings/agenda/tables';
import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { removeMember } from '@forum/core/features/membership/operations';
import { buildScheduleArgs } from '@forum/core/features/parking-lot/agenda';
import {
  deleteParkingItem,
  rewordParkingItem,
  scheduleParkingItem,
  setParkingStatus,
  updateParkingItem,
} from '@forum/core/features/parking-lot/commands';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { describe, expect, test } from 'vitest';
import { createForum, setNetworkMode } from '../meetings/support/forum-fixture';
import { createMeeting, syncMembers } from '../meetings/support/meeting-builders';
import { parkItem } from './support';

test('concurrent changes to different columns both take effect', async () => {
  const [a, b] = await createForum();
  const { id } = await parkItem(a, 'Succession');
  await syncMembers(b);

  setNetworkMode(b, 'offline');
  await b.sync.execute(updateParkingItem, { id, dueDate: '2027-02-12' });
  await a.sync.execute(updateParkingItem, { id, isUrgent: true });
  setNetworkMode(b, 'online');
  await syncMembers(a, b);

  expect(await a.sync.getRow(parkingItems, id)).toMatchObject({ dueDate: '2027-02-12', isUrgent: true });
});

test.each([rewordParkingItem, deleteParkingItem])('$name is refused on the item of another member', async (command) => {
  const [, author, other] = await createForum();
  const item = await parkItem(author, 'Succession');
  await syncMembers(other);

  await expect(other.sync.execute(command, item)).rejects.toThrow('Only the Moderator or whoever added');
});

test('the Moderator can delete the item of another member', async () => {
  const [moderator, author] = await createForum();
  const { id } = await parkItem(author, 'Succession');
  await syncMembers(moderator);

  await moderator.sync.execute(deleteParkingItem, { id });
  await syncMembers(moderator, author);

  expect(await author.sync.listRows(parkingItems)).toEqual([]);
});

describe('meetings', () => {
  test('scheduling links the item and makes its assignee the presenter', async () => {
    const [a, b] = await createForum();
    const meeting = await createMeeting(a);
    const item = await parkItem(a, 'Succession', { assigneeId: b.memberId });

    await a.sync.execute(scheduleParkingItem, buildScheduleArgs(item, meeting.id));
    await syncMembers(a, b);

    expect(await b.sync.listRows(parkingItems)).toMatchObject([{ meetingId: meeting.id }]);
    expect(await b.sync.listRows(agendaItems)).toMatchObject([{ title: 'Succession', presenterId: b.memberId }]);
  });

  test('two members who schedule the same item create one agenda item', async () => {
    const [a, b] = await createForum();
    const args = buildScheduleArgs(await parkItem(a, 'Succession'), (await createMeeting(a)).id);
    await syncMembers(b);

    setNetworkMode(b, 'offline');
    await a.sync.execute(scheduleParkingItem, args);
    await b.sync.execute(scheduleParkingItem, args);
    setNetworkMode(b, 'online');
    await syncMembers(a, b);

    expect(await b.sync.listRows(agendaItems)).toHaveLength(1);
    expect(b.sync.status.getState().refusedCommands).toEqual([]);
  });

  test('an item that was removed from an agenda can be scheduled again', async () => {
    const [a, b] = await createForum();
    const args = buildScheduleArgs(await parkItem(a, 'Succession'), (await createMeeting(a)).id);
    await a.sync.execute(scheduleParkingItem, args);
    await a.sync.execute(removeAgendaItem, { id: args.agendaItem.id });

    await a.sync.execute(scheduleParkingItem, args);
    await syncMembers(a, b);

    expect(await b.sync.listRows(agendaItems)).toHaveLength(1);
  });

  test('cancelling a meeting unlinks only its items', async () => {
    const [a, b] = await createForum();
    const [cancelled, kept] = [await createMeeting(a, 7), await createMeeting(a, 14)];
    await parkItem(a, 'Succession', { meetingId: cancelled.id });
    await parkItem(a, 'Retreat', { meetingId: kept.id });

    await a.sync.execute(cancelMeeting, { id: cancelled.id });
    await syncMembers(a, b);

    expect(await b.sync.listRows(parkingItems)).toMatchObject([{ meetingId: null }, { meetingId: kept.id }]);
  });

  test('an item cannot be linked to a cancelled meeting', async () => {
    const [a] = await createForum();
    const { id: meetingId } = await createMeeting(a);
    await a.sync.execute(cancelMeeting, { id: meetingId });

    await expect(parkItem(a, 'Succession', { meetingId })).rejects.toThrow('cancelled');
  });
});

describe('a former member', () => {
  async function removeAssignee(status) {
    const [moderator, leaver] = await createForum();
    const { id } = await parkItem(moderator, 'Succession', { assigneeId: leaver.memberId });
    await moderator.sync.execute(setParkingStatus, { id, status });
    await syncMembers(moderator);
    await removeMember(moderator.client.session, leaver.memberId);
    await syncMembers(moderator);
    return { sync: moderator.sync, id, leaverId: leaver.memberId };
  }

  test.each(['open', 'in_progress'])('is unassigned from an item with status %s', async (status) => {
    const { sync, id } = await removeAssignee(status);

    expect(await sync.getRow(parkingItems, id)).toMatchObject({ assigneeId: null });
  });

  test('stays the assignee of a done item', async () => {
    const { sync, id, leaverId } = await removeAssignee('done');

    expect(await sync.getRow(parkingItems, id)).toMatchObject({ assigneeId: leaverId });
  });

  test('is unassigned when their done item is reopened', async () => {
    const { sync, id } = await removeAssignee('done');

    await sync.execute(setParkingStatus, { id, status: 'open' });

    expect(await sync.getRow(parkingItems, id)).toMatchObject({ assigneeId: null });
  });

  test('cannot be assigned', async () => {
    const { sync, id, leaverId } = await removeAssignee('open');

    await expect(sync.execute(updateParkingItem, { id, assigneeId: leaverId })).rejects.toThrow(
      'no longer in the forum',
    );
  });
});
