import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LEDGER = { fileName: 'ledger.csv', mimeType: 'text/csv', content: 'Dinner,90.00' };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('shareFile passes a file with the content to the share sheet', async () => {
  await createSharing().shareFile(LEDGER);

  expect(await getLastSharedFile().text()).toBe('Dinner,90.00');
});

test('path separators in a file name are replaced', async () => {
  await createSharing().shareFile({ ...LEDGER, fileName: 'Q1/Q2.csv' });

  expect(getLastSharedFile().name).toBe('Q1-Q2.csv');
});

test('a shared file is deleted at the next start', async () => {
  await createSharing().shareFile(LEDGER);

  createSharing();

  expect(getLastSharedFile().exists).toBe(false);
});

test('shareFile rejects when the share sheet is unavailable', async () => {
  shareAsync.mockRejectedValueOnce(new Error('unavailable'));

  await expect(createSharing().shareFile(LEDGER)).rejects.toThrow('unavailable');
});

test('dismissing the share sheet is not an error', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(createSharing().shareText('Join us')).resolves.toBeUndefined();
});
