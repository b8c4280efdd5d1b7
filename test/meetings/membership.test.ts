import { assignActionItem, completeActionItem } from '@forum/core/features/meetings/actions/commands';
import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { configureRole, swapRole } from '@forum/core/features/meetings/roles/commands';
import { roleSettings } from '@forum/core/features/meetings/roles/tables';
import { collectMembershipChanges } from '@forum/core/features/membership-changes';
import { updateRow } from '@forum/core/sync/changes';
import { members } from '@forum/core/sync/system-tables';
import { expect, test } from 'vitest';
import { addTestMember, type TestMember } from '../support/forum';
import { createForum, server } from './support/forum-fixture';
import {
  createMeeting,
  getLineup,
  getMinutes,
  lockWithAction,
  syncMembers,
  writeMinutes,
} from './support/meeting-builders';

async function removeMember(moderator: TestMember, leaver: TestMember) {
  await syncMembers(moderator, leaver);
  await server.context.engine.commit(moderator.sync.forumId, async (context) => {
    const departure = updateRow(members, leaver.memberId, { active: false, displayName: null, leftAt: context.now });
    return { changes: await collectMembershipChanges(context, departure) };
  });
  await syncMembers(moderator);
}

test('a newcomer gets a role at a meeting that is already scheduled', async () => {
  const [a] = await createForum();
  await createMeeting(a, 7);
  const second = await createMeeting(a, 14);
  await addTestMember(server, a, 'E');
  expect(await getLineup(a, second.id)).toBe('EABC');
});

test('the future roles of a leaver go to others, manual ones included', async () => {
  const [a, b] = await createForum();
  const { id: meetingId } = await createMeeting(a);
  await a.sync.execute(swapRole, { meetingId, role: 'scribe', memberId: b.memberId });
  await removeMember(a, b);
  expect(await getLineup(a, meetingId)).toMatch(/^[ACD]{4}$/);
});

test('the pin of a leaver is removed', async () => {
  const [a, b] = await createForum();
  await a.sync.execute(configureRole, { role: 'treasurer', isEnabled: true, pinnedMemberId: b.memberId });
  await removeMember(a, b);
  expect(await a.sync.listRows(roleSettings)).toMatchObject([{ pinnedMemberId: null }]);
});

test('the pen of a leaver is freed, and their minutes stay', async () => {
  const [a, b] = await createForum();
  const meeting = await createMeeting(b);
  await writeMinutes(b, meeting.id, 'Notes');
  await removeMember(a, b);
  expect(await getMinutes(a, meeting.id)).toMatchObject({ body: 'Notes', penHolderId: null });
});

test('the open action items of a leaver lose their owner', async () => {
  const [a, b] = await createForum();
  await lockWithAction(a, (await createMeeting(a)).id, { text: 'send deck', ownerId: b.memberId });
  await removeMember(a, b);
  expect(await a.sync.listRows(actionItems)).toMatchObject([{ text: 'send deck', ownerId: null }]);
});

test('a completed action item keeps a leaver as its owner when its due date is corrected', async () => {
  const [a, b] = await createForum();
  const id = await lockWithAction(a, (await createMeeting(a)).id, { text: 'send deck', ownerId: b.memberId });
  await a.sync.execute(completeActionItem, { id });
  await removeMember(a, b);
  await a.sync.execute(assignActionItem, { id, ownerId: b.memberId, dueDate: '2027-02-12' });
  expect(await a.sync.getRow(actionItems, id)).toMatchObject({ ownerId: b.memberId, dueDate: '2027-02-12' });
});
