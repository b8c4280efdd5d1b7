import { shareSheetWithCoach } from '@forum/core/features/deep-dives/sheet';
import { noteRevisions } from '@forum/core/features/deep-dives/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { describe, expect, test } from 'vitest';
import { server } from '../meetings/support/forum-fixture';
import { openWithAllKeys } from '../membership/support/database-reader';
import { createPreparedDeepDive } from './fixture';

async function openStoredNote({ members, note }, reader) {
  const query = server.db.kysely.selectFrom('deepDiveNoteRevisions').selectAll().where('id', '=', note.id);
  const row = await query.executeTakeFirstOrThrow();
  return openWithAllKeys(reader, members, { tableName: noteRevisions.name, row, columnName: 'text' });
}

const fixture = await createPreparedDeepDive();

describe('a note read from the database', () => {
  test.each(['presenter', 'coach'])('opens with the keys of the %s', async (role) => {
    expect(await openStoredNote(fixture, fixture[role])).toEqual(['Original']);
  });

  test.each(['moderator', 'otherMember'])('opens with no key of the %s', async (role) => {
    expect(await openStoredNote(fixture, fixture[role])).toEqual([]);
  });

  test('opens with no key of a replaced coach', async () => {
    const changedFixture = await createPreparedDeepDive();
    const { presenter, coach, otherMember, deepDive } = changedFixture;

    await shareSheetWithCoach(presenter.sync, deepDive.id, otherMember.memberId);
    await presenter.sync.waitUntilSynced();

    expect(await openStoredNote(changedFixture, coach)).toEqual([]);
  });
});

test('the Moderator’s device does not receive the note’s row', async () => {
  expect(await fixture.moderator.sync.getReadableRow(noteRevisions, fixture.note.id)).toBeUndefined();
});

test('only its author receives the audit event of a note', async () => {
  const where = { action: 'deep_dive.note_saved' };
  expect(await fixture.presenter.sync.listRows(auditEvents, where)).toHaveLength(1);
  expect(await fixture.moderator.sync.listRows(auditEvents, where)).toEqual([]);
});
