import { readFileSync } from 'node:fs';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildExpense } from '../finance/support/entry-builders';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

async function createForumWithExpense() {
  const [a, b] = await createTestForum(server, ['A', 'B']);
  await saveEntry(a.sync, buildExpense(a.memberId, 6000, [a.memberId, b.memberId]));
  return [a, b];
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('check 7: $90 split among three gives balances and suggestions', async () => {
  const [a] = await createTestForum(server, ['A', 'B', 'C']);
  await renderAppAs(a, { url: '/finance' });

  await fireEventAsync.press(await screen.findByRole('link', { name: 'Add expense' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Description'), 'Dinner');
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), '90');
  await pressButton('Save expense');

  expect(await screen.findByRole('link', { name: 'A' })).toHaveTextContent('A+60.00');
  expect(screen.getByRole('link', { name: 'B' })).toHaveTextContent('B−30.00');
  expect(screen.getByRole('link', { name: 'C' })).toHaveTextContent('C−30.00');
  expect(screen.getByText('B pays A 30.00')).toBeOnTheScreen();
  expect(screen.getByText('C pays A 30.00')).toBeOnTheScreen();
});

test('check 8: a member who is not Treasurer has no Export button', async () => {
  const [, b] = await createForumWithExpense();

  await renderAppAs(b, { url: '/finance' });

  expect(await screen.findByText('Dinner')).toBeOnTheScreen();
  expect(screen.queryByText(/export/i)).toBeNull();
});

test('an export opens the share sheet', async () => {
  const [a] = await createForumWithExpense();
  const { sharing } = await renderAppAs(a, { url: '/finance' });

  await pressButton('Export as CSV');
  await pressButton('Export');

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  expect(sharing.shareFile.mock.lastCall[0].content).toContain('"Dinner","USD",60.00,"A",30.00,30.00,30.00,-30.00');
});

test('a form opened in Los Angeles on 31 January at 17:30 defaults to 31 January', async () => {
  const [a] = await createTestForum(server, ['A']);
  const device = createTestDevice();
  device.localization.getTimeZone = () => 'America/Los_Angeles';
  device.clock.setTime(Date.parse('2025-01-31T17:30:00-08:00'));

  await renderAppAs(a, { url: '/finance/new', device });

  expect(await screen.findByText('Jan 31, 2025')).toBeOnTheScreen();
});

describe('importing from Splitwise', () => {
  async function pickFile(pickerResult) {
    const [ann] = await createTestForum(server, ['Ann Archer', 'Ben Brook', 'C. Cole']);
    const { documents } = await renderAppAs(ann, { url: '/finance/import' });
    documents.pickCsvFile.mockResolvedValue(pickerResult);
    await pressButton('Choose file');
  }

  test('adds the entries of the picked file', async () => {
    await pickFile({ fileName: 'export.csv', text: readFileSync('test/finance/support/splitwise-export.csv', 'utf8') });

    await pressButton('Import 6 entries');

    expect(await screen.findByText('+$241.50')).toBeOnTheScreen();
  });

  test('asks for the order of ambiguous dates', async () => {
    const text = 'Date;Description;Category;Cost;Currency;Ann;Ben\n01/02/2025;Taxi;Taxi;9,50;EUR;4,75;-4,75';
    await pickFile({ fileName: 'export.csv', text });

    await pressButton('Day first');

    expect(await screen.findByText('Expense · Feb 1, 2025')).toBeOnTheScreen();
  });

  test('names the limit for a file that is too large', async () => {
    await pickFile('too-large');

    expect(await screen.findByText('This file is larger than 5 MB, which is the limit.')).toBeOnTheScreen();
  });
});
