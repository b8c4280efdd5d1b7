import { randomUUID } from 'node:crypto';
import { forums } from '@forum/core/sync/system-tables';
import { range } from 'es-toolkit/math';
import { expect, test, vi } from 'vitest';
import { addNote, listNoteTexts, startEngineFixture } from './support/engine-fixture';
import { addNotes, notes } from './support/fixture-feature';

const { db, createForum } = await startEngineFixture();

test('a new device backfills more than one page of rows in creation order', async () => {
  const [ann] = (await createForum(1)).devices;
  const texts = range(1200).map(String);
  await ann.sync.execute(addNotes, {
    notes: texts.map((text) => ({ id: randomUUID(), topic: 'a', isShared: true, text })),
  });
  await ann.sync.waitUntilSynced();

  expect(await listNoteTexts(await ann.openSecondDevice())).toEqual(texts);
});

test('the reader of an empty table is told when its backfill ends', async () => {
  const [ann] = (await createForum(1)).devices;
  ann.network.setMode('offline');
  await ann.storage.clear();
  await ann.restart();
  let latestPage;
  ann.sync.subscribeToTable(notes, () => (latestPage = ann.sync.readPage(notes, { limit: 1 })));

  ann.network.setMode('online');
  await ann.sync.waitUntilSynced();

  expect(await latestPage).toEqual({ rows: [], hasMore: false });
});

test('pages of a partition follow one another, newest first, across segments', async () => {
  const [ann] = (await createForum(1)).devices;
  for (const index of range(280)) await addNote(ann, { text: String(index), topic: index % 2 ? 'odd' : 'even/0' });
  await ann.sync.waitUntilSynced();
  await ann.restart();

  const first = await ann.sync.readPage(notes, { partition: 'even/0', limit: 100 });
  const second = await ann.sync.readPage(notes, {
    partition: 'even/0',
    limit: 100,
    before: first.rows.at(-1).sequence,
  });

  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.rows, ...second.rows].map((note) => Number(note.text))).toEqual(range(0, 280, 2).reverse());
});

test('an oldest-first page starts at its lower bound, across segments', async () => {
  const [ann] = (await createForum(1)).devices;
  for (const index of range(140)) await addNote(ann, { text: String(index) });
  await ann.sync.waitUntilSynced();
  const [oldest] = await ann.sync.listRows(notes);

  const page = await ann.sync.readPage(notes, { after: oldest.sequence, limit: 2, order: 'oldest-first' });

  expect(page).toMatchObject({ rows: [{ text: '1' }, { text: '2' }], hasMore: true });
});

test('concurrent page reads share one read of the segment list and one of the segments', async () => {
  const [ann] = (await createForum(1)).devices;
  const topics = ['a', 'b', 'c'];
  for (const topic of topics) await addNote(ann, { topic });
  await ann.sync.waitUntilSynced();
  await ann.restart();
  await ann.sync.waitUntilSynced();
  const getMany = vi.spyOn(ann.storage, 'getMany');

  const pages = await Promise.all(topics.map((partition) => ann.sync.readPage(notes, { partition, limit: 1 })));

  expect(pages.map(({ rows }) => rows[0].topic)).toEqual(topics);
  expect(getMany).toHaveBeenCalledTimes(2);
});

test('a paged row is found by id after a restart', async () => {
  const [ann] = (await createForum(1)).devices;
  const note = await addNote(ann);
  await ann.sync.waitUntilSynced();
  await ann.restart();

  expect(await ann.sync.getRow(notes, note.id)).toMatchObject(note);
});

test('a device ahead of a restored database rebuilds, keeps its outbox and reports the restore', async () => {
  const { forumId, devices } = await createForum(1);
  const [ann] = devices;
  const [backup] = (await db.pool.query('select * from forum_versions where forum_id = $1', [forumId])).rows;
  await addNote(ann, { text: 'After the backup' });
  await ann.sync.waitUntilSynced();
  ann.network.setMode('offline');
  await addNote(ann, { text: 'Queued' });

  for (const table of ['fixture_notes', 'receipts']) {
    await db.pool.query(`delete from ${table} where forum_id = $1 and version > $2`, [forumId, backup.version]);
  }
  await db.pool.query(
    'update forum_versions set version = $2, commit_id = $3 where forum_id = $1',
    Object.values(backup),
  );
  ann.network.setMode('online');
  await ann.sync.waitUntilSynced();

  expect(await listNoteTexts(ann)).toEqual(['Queued']);
  expect(ann.sync.getLoadedRows(forums)[0].restoredAt).not.toBeNull();
});
