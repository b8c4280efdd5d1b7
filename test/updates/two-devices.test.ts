import { editSharedUpdate } from '@forum/core/features/updates/commands';
import { toUpdateContent } from '@forum/core/features/updates/draft-fields';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { setNetworkMode } from '../meetings/support/forum-fixture';
import { syncMembers } from '../meetings/support/meeting-builders';
import { openTwoDevices } from './device-fixture';
import { MONTH, saveValues, writeAndShare } from './support';

function getState({ editor }) {
  return editor.state.getState();
}

/** Reconnects `devices`, and waits until each editor shows everything that any of them typed. */
async function syncDevices(...devices) {
  const flushEditors = () => Promise.all(devices.map(({ editor }) => editor.flush()));
  for (const device of devices) setNetworkMode(device, 'online');
  await flushEditors();
  await syncMembers(...devices);
  await flushEditors();
}

/** The laptop's edit reaches the server first. */
async function editConcurrently(laptopValues, phoneValues) {
  const [laptop, phone] = await openTwoDevices();
  await saveValues(laptop.editor, { 'business.peak': 'Original' });
  await syncDevices(laptop, phone);
  setNetworkMode(phone, 'offline');
  await saveValues(phone.editor, phoneValues);
  await saveValues(laptop.editor, laptopValues);
  await syncDevices(laptop);
  await syncDevices(laptop, phone);
  return [laptop, phone];
}

test('a draft continued on another device has no conflict', async () => {
  const [laptop] = await editConcurrently({}, { 'business.peak': 'Original, continued' });

  expect(getState(laptop)).toMatchObject({ values: { 'business.peak': 'Original, continued' }, conflicts: [] });
});

test('concurrent edits of different fields merge', async () => {
  const devices = await editConcurrently({ 'business.peak': 'Laptop' }, { 'business.valley': 'Phone' });

  const expected = { values: { 'business.peak': 'Laptop', 'business.valley': 'Phone' }, conflicts: [] };
  expect(devices.map(getState)).toMatchObject([expected, expected]);
});

test('concurrent edits to the same value are no conflict', async () => {
  const [laptop] = await editConcurrently({ 'family.rating': 7 }, { 'family.rating': 7 });

  expect(getState(laptop).conflicts).toEqual([]);
});

test('concurrent edits of one field show both texts on both devices', async () => {
  const devices = await editConcurrently({ 'business.peak': 'Laptop' }, { 'business.peak': 'Phone' });

  for (const device of devices) {
    expect(getState(device).conflicts).toEqual([
      { field: 'business.peak', values: expect.arrayContaining(['Laptop', 'Phone']) },
    ]);
  }
});

test('during a conflict each editor keeps its own text in the field', async () => {
  const devices = await editConcurrently({ 'business.peak': 'Laptop' }, { 'business.peak': 'Phone' });

  expect(devices.map((device) => getState(device).values['business.peak'])).toEqual(['Laptop', 'Phone']);
});

test('typing during a conflict keeps the other text', async () => {
  const [laptop, phone] = await editConcurrently({ 'business.peak': 'Laptop' }, { 'business.peak': 'Phone' });

  await saveValues(laptop.editor, { 'business.peak': 'Laptop, continued' });
  await syncDevices(laptop, phone);

  expect(getState(laptop).conflicts[0].values).toEqual(['Phone', 'Laptop, continued']);
});

test.each(['Laptop', 'Phone', 'Laptop and Phone'])(
  'resolving to "%s" ends the conflict on both devices',
  async (text) => {
    const [laptop, phone] = await editConcurrently({ 'business.peak': 'Laptop' }, { 'business.peak': 'Phone' });

    laptop.editor.resolveConflict(getState(laptop).conflicts[0], text);
    await syncDevices(laptop, phone);

    const expected = { values: { 'business.peak': text }, conflicts: [] };
    expect([laptop, phone].map(getState)).toMatchObject([expected, expected]);
  },
);

test('a deletion keeps text that the deleting device had not seen', async () => {
  const [laptop, phone] = await editConcurrently({}, {});
  setNetworkMode(phone, 'offline');

  await phone.editor.deleteUpdate();
  await saveValues(laptop.editor, { topic: 'Written later' });
  await syncDevices(laptop);
  await syncDevices(laptop, phone);

  expect(getState(phone).values).toMatchObject({ 'business.peak': '', topic: 'Written later' });
});

test('a queued edit does not share an update that another device has unshared', async () => {
  const [laptop, phone] = await openTwoDevices();
  await writeAndShare(laptop, { topic: 'Succession' });
  await syncDevices(laptop, phone);
  setNetworkMode(phone, 'offline');

  await phone.sync.execute(editSharedUpdate, { month: MONTH, content: toUpdateContent(getState(phone).values) });
  await laptop.editor.unshareUpdate();
  await syncDevices(laptop);
  await syncDevices(laptop, phone);

  expect(getState(laptop).shared).toBeUndefined();
});

test('no typed word is lost in any order of typing, saving and disconnecting', async () => {
  const stepArbitrary = fc.record({
    deviceIndex: fc.constantFrom(0, 1),
    field: fc.constantFrom('business.peak', 'topic'),
    nextAction: fc.constantFrom('none', 'startSave', 'save', 'disconnect', 'reconnect', 'sync'),
  });
  const actions = {
    none: () => undefined,
    startSave: ({ editor }) => void editor.flush(),
    save: ({ editor }) => editor.flush(),
    disconnect: (device) => setNetworkMode(device, 'offline'),
    reconnect: (device) => setNetworkMode(device, 'online'),
    sync: syncDevices,
  };
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }), async (steps) => {
    const devices = await openTwoDevices();
    for (const [index, { deviceIndex, field, nextAction }] of steps.entries()) {
      const device = devices[deviceIndex];
      device.editor.setValues({ [field]: `${getState(device).values[field]}[${index}]` });
      await actions[nextAction](device);
    }
    await syncDevices(...devices);

    for (const { values, conflicts } of devices.map(getState)) {
      const visibleText = JSON.stringify([values, conflicts]);
      expect([...steps.keys()].filter((index) => !visibleText.includes(`[${index}]`))).toEqual([]);
    }
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});
