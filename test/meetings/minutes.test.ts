import { actionItems } from '@forum/core/features/meetings/actions/tables';
import { addAddendum, lockMinutes, saveMinutes, takePen } from '@forum/core/features/meetings/minutes/commands';
import { auditEvents } from '@forum/core/sync/system-tables';
import { describe, expect, test } from 'vitest';
import { createForum, setNetworkMode } from './support/forum-fixture';
import { addAgendaItem, createMeeting, getMinutes, syncMembers, writeMinutes } from './support/meeting-builders';

/** B holds the pen on minutes that read "Opening". */
async function startMinutes() {
  const [a, b] = await createForum();
  const { id: meetingId } = await createMeeting(b);
  const revisionId = await writeMinutes(b, meetingId, 'Opening');
  await syncMembers(a, b);
  return { a, b, meetingId, revisionId };
}

describe('writing', () => {
  test('only the member who holds the pen can save', async () => {
    const { a, meetingId } = await startMinutes();
    await expect(writeMinutes(a, meetingId, 'Mine')).rejects.toThrow('Another member has taken the pen.');
  });

  test('offline autosaves coalesce, and the last one arrives', async () => {
    const { a, b, meetingId } = await startMinutes();
    setNetworkMode(b, 'offline');
    for (let saveCount = 1; saveCount <= 10; saveCount++) await writeMinutes(b, meetingId, `Draft ${saveCount}`);
    expect(b.sync.status.getState().pendingCount).toBeLessThanOrEqual(2);
    setNetworkMode(b, 'online');
    await syncMembers(a, b);
    expect(await getMinutes(a, meetingId)).toMatchObject({ body: 'Draft 10' });
  });

  test('autosaves are audited once per clock hour', async () => {
    const { a, b, meetingId } = await startMinutes();
    await writeMinutes(b, meetingId, 'Opening and more');
    await syncMembers(a, b);
    const hours = (await a.sync.listRows(auditEvents, { action: saveMinutes.name })).map(({ at }) => at.slice(0, 13));
    expect(hours).not.toEqual([]);
    expect(hours).toEqual([...new Set(hours)]);
  });

  test('text that loses a race overwrites nothing and is kept', async () => {
    const { a, b, meetingId } = await startMinutes();
    setNetworkMode(b, 'offline');
    await writeMinutes(b, meetingId, 'Written offline');
    await a.sync.execute(takePen, { meetingId });
    await writeMinutes(a, meetingId, 'Written online');
    await syncMembers(a);
    setNetworkMode(b, 'online');
    await syncMembers(b);
    expect(await getMinutes(b, meetingId)).toMatchObject({ body: 'Written online' });
    expect(b.sync.status.getState().refusedCommands).toMatchObject([{ texts: ['Written offline'] }]);
  });

  test('taking the pen offline does not overwrite newer minutes', async () => {
    const { a, b, meetingId } = await startMinutes();
    setNetworkMode(a, 'offline');
    await a.sync.execute(takePen, { meetingId });
    await writeMinutes(a, meetingId, 'Stale');
    await writeMinutes(b, meetingId, 'Newer');
    await syncMembers(b);
    setNetworkMode(a, 'online');
    await syncMembers(a);
    expect(await getMinutes(a, meetingId)).toMatchObject({ body: 'Newer' });
  });
});

describe('locking', () => {
  test('action items are created once', async () => {
    const { a, b, meetingId, revisionId } = await startMinutes();
    const action = { text: 'send deck', ownerId: b.memberId, dueDate: '2027-02-12' };
    const sendLock = () =>
      a.sync.execute(lockMinutes, { meetingId, revisionId, actions: [{ ...action, id: a.sync.generateId() }] });
    await sendLock();
    await expect(sendLock()).rejects.toThrow('locked');
    await syncMembers(b);
    expect(await b.sync.listRows(actionItems)).toMatchObject([action]);
  });

  test('only the Moderator locks', async () => {
    const { b, meetingId, revisionId } = await startMinutes();
    await expect(b.sync.execute(lockMinutes, { meetingId, revisionId, actions: [] })).rejects.toThrow(
      'Only the Moderator',
    );
  });

  test('actions parsed from an older revision are refused', async () => {
    const { a, b, meetingId, revisionId } = await startMinutes();
    await writeMinutes(b, meetingId, 'Action: one more');
    await syncMembers(b);
    await expect(a.sync.execute(lockMinutes, { meetingId, revisionId, actions: [] })).rejects.toThrow('just changed');
  });

  test('neither the minutes nor the agenda change afterwards', async () => {
    const { a, meetingId, revisionId } = await startMinutes();
    await a.sync.execute(lockMinutes, { meetingId, revisionId, actions: [] });
    await expect(writeMinutes(a, meetingId, 'Rewritten')).rejects.toThrow('locked');
    await expect(addAgendaItem(a, meetingId, 'Late')).rejects.toThrow('locked');
  });

  test('an addendum needs locked minutes', async () => {
    const { b, meetingId } = await startMinutes();
    await expect(b.sync.execute(addAddendum, { id: b.sync.generateId(), meetingId, text: 'Early' })).rejects.toThrow(
      'Only locked minutes',
    );
  });
});
