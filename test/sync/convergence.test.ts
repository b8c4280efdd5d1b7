import { RefusalError } from '@forum/core/sync/errors';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addNote, getCount, startEngineFixture, syncDevices } from './support/engine-fixture';
import { deleteNote, editNote, incrementCounter, notes } from './support/fixture-feature';

const { db, createForum } = await startEngineFixture();
const DEVICE_COUNT = 4;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(
    ...['increment', 'increment', 'add', 'add', 'edit', 'edit', 'delete'],
    ...['offline', 'drop-replies', 'online', 'online', 'restart', 'sleep', 'sleep'],
  ),
  noteIndex: fc.nat(20),
  isShared: fc.boolean(),
});

/** Another device may delete or hide a note between the read and the command. */
function ignoreRefusal(error) {
  if (!(error instanceof RefusalError)) throw error;
}

async function runStep(device, { action, noteIndex, isShared }) {
  const visibleNotes = await device.sync.listRows(notes);
  const id = visibleNotes[noteIndex % visibleNotes.length]?.id;
  switch (action) {
    case 'increment':
      return device.sync.execute(incrementCounter, { name: 'total', amount: 1 });
    case 'add':
      return addNote(device, { isShared, topic: `topic ${noteIndex % 3}` });
    case 'edit':
      return id && device.sync.execute(editNote, { id, isShared, text: `Edit ${noteIndex}` }).catch(ignoreRefusal);
    case 'delete':
      return id && device.sync.execute(deleteNote, { id }).catch(ignoreRefusal);
    case 'restart':
      return device.restart();
    case 'sleep':
      return new Promise((resolve) => setTimeout(resolve, noteIndex));
    default:
      return device.network.setMode(action);
  }
}

test('devices converge on the database, with each command applied once, through faults and restarts', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 80, maxLength: 120 }), async (steps) => {
    const { forumId, devices } = await createForum(DEVICE_COUNT);
    for (const step of steps) await runStep(devices[step.deviceIndex], step);
    for (const device of devices) device.network.setMode('online');
    await syncDevices(devices);

    for (const device of devices) {
      const { rows: expectedNotes } = await db.pool.query(
        'select id, version from fixture_notes where forum_id = $1 and (is_shared or author_id = $2) order by sequence',
        [forumId, device.memberId],
      );
      expect(await device.sync.listRows(notes)).toMatchObject(expectedNotes);
      expect(getCount(device)).toBe(steps.filter((step) => step.action === 'increment').length);
      await device.sync.close();
    }
  });
  await fc.assert(property, { seed: 20270108, numRuns: 15, endOnFailure: true });
});
