import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documents } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedFile(text) {
  const file = new File(Paths.cache, 'picked.csv');
  file.create();
  file.write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: 'export.csv' }] });
  return file;
}

test('returns the name and text of the picked file', async () => {
  mockPickedFile('Café,90.00');

  expect(await documents.pickCsvFile(100)).toEqual({ fileName: 'export.csv', text: 'Café,90.00' });
});

test('deletes the cached copy', async () => {
  const file = mockPickedFile('Café,90.00');

  await documents.pickCsvFile(100);

  expect(file.exists).toBe(false);
});

test('refuses a file above maxBytes', async () => {
  mockPickedFile('Café,90.00');

  expect(await documents.pickCsvFile(10)).toBe('too-large');
});

test('reports a cancelled picker', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await documents.pickCsvFile(100)).toBe('cancelled');
});

test('rejects when the picker is unavailable', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('unavailable'));

  await expect(documents.pickCsvFile(100)).rejects.toThrow('unavailable');
});
