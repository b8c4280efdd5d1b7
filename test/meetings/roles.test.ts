import { cancelMeeting, editMeeting } from '@forum/core/features/meetings/commands';
import {
  configureRole,
  resetRoles,
  setRotationExemption,
  swapRole,
} from '@forum/core/features/meetings/roles/commands';
import { expect, test } from 'vitest';
import { createForum } from './support/forum-fixture';
import { buildMeeting, createMeeting, getLineup, syncMembers } from './support/meeting-builders';

test('cancelling a meeting passes its roles to the next one', async () => {
  const [a] = await createForum();
  const [first, second] = [await createMeeting(a, 7), await createMeeting(a, 14)];
  await a.sync.execute(cancelMeeting, { id: first.id });
  expect([await getLineup(a, first.id), await getLineup(a, second.id)]).toEqual(['----', 'ABCD']);
});

test('moving a meeting ahead of another reassigns their roles', async () => {
  const [a] = await createForum();
  await createMeeting(a, 7);
  const { id } = await createMeeting(a, 14);
  await a.sync.execute(editMeeting, { ...buildMeeting(a, 3), id });
  expect(await getLineup(a, id)).toBe('ABCD');
});

test('a meeting recorded after the fact gets roles', async () => {
  const [a] = await createForum();
  expect(await getLineup(a, (await createMeeting(a, -7)).id)).toBe('ABCD');
});

test('a swap exchanges two roles and survives a change of schedule', async () => {
  const [a, b, c] = await createForum();
  const { id: meetingId } = await createMeeting(a, 14);
  await syncMembers(c);
  await c.sync.execute(swapRole, { meetingId, role: 'scribe', memberId: b.memberId });
  await syncMembers(a, c);
  await createMeeting(a, 7);
  expect(await getLineup(a, meetingId)).toMatch(/^.CB.$/);
});

test('a member cannot hand on a role of someone else', async () => {
  const [, b] = await createForum();
  const { id: meetingId } = await createMeeting(b);
  await expect(b.sync.execute(swapRole, { meetingId, role: 'treasurer', memberId: b.memberId })).rejects.toThrow(
    'can hand it on',
  );
});

test('a member cannot become Treasurer by handing their own role to its holder', async () => {
  const [, b, , d] = await createForum();
  const { id: meetingId } = await createMeeting(b, -7);
  await expect(b.sync.execute(swapRole, { meetingId, role: 'timekeeper', memberId: d.memberId })).rejects.toThrow(
    'Only the Treasurer or the Moderator',
  );
});

test('the Moderator can undo swaps', async () => {
  const [a] = await createForum();
  const { id: meetingId } = await createMeeting(a);
  await a.sync.execute(swapRole, { meetingId, role: 'scribe', memberId: a.memberId });
  await a.sync.execute(resetRoles, { meetingId });
  expect(await getLineup(a, meetingId)).toBe('ABCD');
});

test('rotation settings apply only to meetings that have not started', async () => {
  const [a, b] = await createForum();
  const [past, future] = [await createMeeting(a, -7), await createMeeting(a, 7)];
  await a.sync.execute(configureRole, { role: 'timekeeper', isEnabled: false, pinnedMemberId: null });
  await a.sync.execute(configureRole, { role: 'treasurer', isEnabled: true, pinnedMemberId: a.memberId });
  await a.sync.execute(setRotationExemption, { memberId: b.memberId, isExempt: true });
  expect([await getLineup(a, past.id), await getLineup(a, future.id)]).toEqual(['ABCD', 'C-DA']);
});

test('only the Moderator changes rotation settings', async () => {
  const [, b] = await createForum();
  const setting = { role: 'treasurer', isEnabled: true, pinnedMemberId: b.memberId } as const;
  await expect(b.sync.execute(configureRole, setting)).rejects.toThrow('Only the Moderator');
  await expect(b.sync.execute(setRotationExemption, { memberId: b.memberId, isExempt: true })).rejects.toThrow(
    'Only the Moderator',
  );
});
