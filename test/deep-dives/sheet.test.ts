import { withdrawAsCoach } from '@forum/core/features/deep-dives/commands';
import { shareSheetWithCoach, writeNote } from '@forum/core/features/deep-dives/sheet';
import { deleteNote } from '@forum/core/features/deep-dives/sheet-commands';
import { deepDives } from '@forum/core/features/deep-dives/tables';
import { leaveForum } from '@forum/core/features/membership/operations';
import { describe, expect, test } from 'vitest';
import { executeAndSync, listSyncedRows } from '../chat/support';
import { server, setNetworkMode } from '../meetings/support/forum-fixture';
import { syncMembers } from '../meetings/support/meeting-builders';
import { createPreparedDeepDive } from './fixture';
import { addNote, listNoteTexts } from './support';

const editNote = ({ sync }, deepDive, base, text) => writeNote(sync, deepDive, { section: base.section, base }, text);

describe('editing', () => {
  test('the coach’s edit replaces the presenter’s note', async () => {
    const { presenter, coach, deepDive, note } = await createPreparedDeepDive();

    await editNote(coach, deepDive, note, 'Sharper');
    await syncMembers(coach);

    expect(await listNoteTexts(presenter)).toEqual(['Sharper']);
  });

  test('concurrent edits of one note are both kept', async () => {
    const { presenter, coach, deepDive, note } = await createPreparedDeepDive();
    setNetworkMode(coach, 'offline');
    await editNote(coach, deepDive, note, 'By the coach');
    await editNote(presenter, deepDive, note, 'By the presenter');
    await syncMembers(presenter);

    setNetworkMode(coach, 'online');

    expect(await listNoteTexts(coach)).toEqual(['By the presenter', 'By the coach']);
    expect(await listNoteTexts(presenter)).toEqual(['By the presenter', 'By the coach']);
  });

  test('an edit survives a concurrent deletion', async () => {
    const { presenter, coach, deepDive, note } = await createPreparedDeepDive();
    setNetworkMode(coach, 'offline');
    await coach.sync.execute(deleteNote, note);
    await editNote(presenter, deepDive, note, 'Edited');
    await syncMembers(presenter);

    setNetworkMode(coach, 'online');

    expect(await listNoteTexts(coach)).toEqual(['Edited']);
  });

  test('the Moderator cannot write on the sheet', async () => {
    const { moderator, deepDive } = await createPreparedDeepDive();
    await expect(addNote(moderator, deepDive, 'Hello')).rejects.toThrow('Only the presenter and the coach');
  });
});

describe('a change of coach', () => {
  test('moves the whole sheet from the previous coach to the new one', async () => {
    const { presenter, coach, otherMember, deepDive } = await createPreparedDeepDive();
    await addNote(coach, deepDive, 'By the first coach');
    await syncMembers(presenter);

    await shareSheetWithCoach(presenter.sync, deepDive.id, otherMember.memberId);
    await syncMembers(presenter);

    expect(await listNoteTexts(otherMember)).toEqual(['Original', 'By the first coach']);
    expect(await listNoteTexts(coach)).toEqual([]);
  });

  test('is refused for the Moderator', async () => {
    const { moderator, deepDive } = await createPreparedDeepDive();
    await expect(shareSheetWithCoach(moderator.sync, deepDive.id, moderator.memberId)).rejects.toThrow(
      'Only the presenter',
    );
  });

  test('returns the previous coach’s unsent text to them', async () => {
    const { presenter, coach, otherMember, deepDive, note } = await createPreparedDeepDive();
    setNetworkMode(coach, 'offline');
    await editNote(coach, deepDive, note, 'Written offline');
    await shareSheetWithCoach(presenter.sync, deepDive.id, otherMember.memberId);
    await syncMembers(presenter);

    setNetworkMode(coach, 'online');
    await syncMembers(coach);

    expect(coach.sync.status.getState().refusedCommands).toMatchObject([{ texts: ['Written offline'] }]);
  });

  test('leaves a note sealed for the previous coach with the presenter, until it is shared', async () => {
    const { presenter, coach, otherMember, deepDive: outdatedDeepDive } = await createPreparedDeepDive();
    await shareSheetWithCoach(presenter.sync, outdatedDeepDive.id, otherMember.memberId);

    await addNote(presenter, outdatedDeepDive, 'Late');
    expect(await listNoteTexts(coach)).toEqual([]);
    expect(await listNoteTexts(otherMember)).toEqual(['Original']);

    await shareSheetWithCoach(presenter.sync, outdatedDeepDive.id, otherMember.memberId);
    await syncMembers(presenter);
    expect(await listNoteTexts(otherMember)).toEqual(['Original', 'Late']);
  });
});

test.each([
  { event: 'steps down', endCoaching: (coach, id) => executeAndSync(coach, withdrawAsCoach, { id }) },
  { event: 'leaves the forum', endCoaching: (coach) => leaveForum(coach.client.session, { erasesContent: true }) },
])('the presenter keeps the sheet when the coach $event', async ({ endCoaching }) => {
  const { presenter, coach, deepDive } = await createPreparedDeepDive();
  await addNote(coach, deepDive, 'By the coach');

  await endCoaching(coach, deepDive.id);

  expect(await listSyncedRows(presenter, deepDives)).toMatchObject([{ coachId: null }]);
  expect(await listNoteTexts(presenter)).toEqual(['Original', 'By the coach']);
});

describe('a presenter who leaves', () => {
  test('ends the coach’s access, and frees the agenda item', async () => {
    const { presenter, coach } = await createPreparedDeepDive();

    await leaveForum(presenter.client.session);

    expect(await listNoteTexts(coach)).toEqual([]);
    expect(await listSyncedRows(coach, deepDives)).toMatchObject([{ coachId: null, agendaItemId: null }]);
  });

  test('can erase the sheet', async () => {
    const { presenter, note } = await createPreparedDeepDive();

    await leaveForum(presenter.client.session, { erasesContent: true });

    const query = server.db.kysely.selectFrom('deepDiveNoteRevisions').select('id').where('id', '=', note.id);
    expect(await query.execute()).toEqual([]);
  });
});
