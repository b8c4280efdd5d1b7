import { range } from 'es-toolkit/math';
import { expect, test, vi } from 'vitest';
import { addNote, startEngineFixture } from './support/engine-fixture';
import { notes } from './support/fixture-feature';

const { createForum } = await startEngineFixture();

/** Spans more than one batch of segments. */
const LONG_TABLE_ROW_COUNT = 280;

async function createDeviceWithNotes(noteCount) {
  const [device] = (await createForum(1)).devices;
  for (const index of range(noteCount)) await addNote(device, { text: String(index), topic: `topic ${index % 3}` });
  await device.sync.waitUntilSynced();
  await device.restart();
  return device;
}

async function scanNoteNumbers({ sync }, minCount = Infinity) {
  const numbers = [];
  await sync.scanRows(notes, (rows) => {
    numbers.push(...rows.map(({ text }) => Number(text)));
    return numbers.length < minCount;
  });
  return numbers;
}

test('a scan visits every row once, newest first, across partitions and segments', async () => {
  const device = await createDeviceWithNotes(LONG_TABLE_ROW_COUNT);
  expect(await scanNoteNumbers(device)).toEqual(range(LONG_TABLE_ROW_COUNT).reverse());
});

test('a scan stops when its visitor returns false', async () => {
  const device = await createDeviceWithNotes(LONG_TABLE_ROW_COUNT);
  expect((await scanNoteNumbers(device, 1)).length).toBeLessThan(LONG_TABLE_ROW_COUNT);
});

test('a scan caches no segment', async () => {
  const device = await createDeviceWithNotes(1);
  await scanNoteNumbers(device);
  const getMany = vi.spyOn(device.storage, 'getMany');

  await scanNoteNumbers(device);

  expect(getMany).toHaveBeenCalledWith([expect.stringContaining(`sync/rows/${notes.name}/`)]);
});
