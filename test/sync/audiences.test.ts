import { updateRow } from '@forum/core/sync/changes';
import { auditEvents, forums, members } from '@forum/core/sync/system-tables';
import { expect, test } from 'vitest';
import { addNote, listNoteTexts, startEngineFixture, syncDevices } from './support/engine-fixture';
import { editNote, saveDraft, setModerator } from './support/fixture-feature';

const { db, engine, createForum } = await startEngineFixture();

async function listAuditActions(device) {
  return (await device.sync.listRows(auditEvents)).map((event) => event.action);
}

test('a private row and its audit event reach only their author', async () => {
  const [moderator, ben] = (await createForum(2)).devices;
  await addNote(ben, { isShared: false });
  await syncDevices([moderator, ben]);

  expect([await listNoteTexts(moderator), await listAuditActions(moderator)]).toEqual([[], []]);
  expect(await listAuditActions(ben)).toEqual(['note.added']);
});

test('narrowing an audience removes the row from a device that was offline', async () => {
  const [ann, ben] = (await createForum(2)).devices;
  const note = await addNote(ann);
  await syncDevices([ann, ben]);
  ben.network.setMode('offline');
  await ann.sync.execute(editNote, { ...note, isShared: false });
  await ann.sync.waitUntilSynced();
  ben.network.setMode('online');
  await ben.sync.waitUntilSynced();

  expect([await listNoteTexts(ann), await listNoteTexts(ben)]).toEqual([[note.text], []]);
});

test('autosaves are audited once per clock hour', async () => {
  const [ann] = (await createForum(1)).devices;
  for (const text of ['a', 'ab', 'abc']) {
    await ann.sync.execute(saveDraft, { text });
    await ann.sync.waitUntilSynced();
  }

  const hours = (await ann.sync.listRows(auditEvents)).map((event) => event.at.slice(0, 13));
  expect(hours).not.toEqual([]);
  expect(hours).toEqual([...new Set(hours)]);
});

test('a handover moves the audit trail to the new Moderator', async () => {
  const { devices } = await createForum(3);
  const [ann, ben, cleo] = devices;
  await addNote(cleo);
  await syncDevices(devices);
  await ann.sync.execute(setModerator, { moderatorId: ben.memberId });
  await syncDevices(devices);

  expect(await listAuditActions(ann)).toEqual(['moderator.set']);
  expect(await listAuditActions(ben)).toEqual(['note.added', 'moderator.set']);
});

test('a deactivated member loses access on a socket held by another process', async () => {
  const { forumId, devices } = await createForum(2);
  await engine.commit(forumId, () => ({ changes: [updateRow(members, devices[1].memberId, { active: false })] }));

  await expect.poll(() => devices[1].accessEndReasons).toEqual(['membership-ended']);
});

test('a revoked device loses access on a socket held by another process', async () => {
  const [, ben] = (await createForum(2)).devices;
  await engine.disconnectDevice(ben.memberId);

  await expect.poll(() => ben.accessEndReasons).toEqual(['device-revoked']);
});

test('a write queued before a required key rotation is sealed under the next epoch', async () => {
  const { forumId, devices } = await createForum(1);
  const [ann] = devices;
  ann.network.setMode('offline');
  const { id } = await addNote(ann);
  await engine.commit(forumId, () => ({ changes: [updateRow(forums, forumId, { keyRotationRequired: true })] }));
  ann.network.setMode('online');
  await ann.sync.waitUntilSynced();

  const { rows } = await db.pool.query('select text from fixture_notes where id = $1', [id]);
  expect(rows[0].text).toMatch(/^1\.f2\./);
});

test('a sealed value copied to another row hides only that row', async () => {
  const [ann] = (await createForum(1)).devices;
  const source = await addNote(ann, { text: 'Source' });
  const target = await addNote(ann, { text: 'Target' });
  await ann.sync.waitUntilSynced();
  await db.pool.query('update fixture_notes set text = (select text from fixture_notes where id = $1) where id = $2', [
    source.id,
    target.id,
  ]);

  expect(await listNoteTexts(await ann.openSecondDevice())).toEqual(['Source']);
});

test('deleting a forum erases its audit events and ends access', async () => {
  const { forumId, devices } = await createForum(2);
  await addNote(devices[0]);
  await syncDevices(devices);
  await engine.deleteForum(forumId, async () => undefined);

  expect((await db.pool.query('select from audit_events where forum_id = $1', [forumId])).rowCount).toBe(0);
  for (const device of devices) await expect.poll(() => device.accessEndReasons).toEqual(['membership-ended']);
});
