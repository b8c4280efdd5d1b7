import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { pickFiles } from './picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const OPTIONS = { allowsVideos: true, allowsMultiple: true };

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

async function pickOneFile() {
  const file = new File(Paths.cache, 'ImagePicker', 'picked.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(1, 2, 3, 4));
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri }] });
  return (await pickFiles(OPTIONS))[0];
}

test('a picked file is read by range', async () => {
  const file = await pickOneFile();

  expect([...(await file.readRange(2, 100))]).toEqual([3, 4]);
});

test("releasing a picked file deletes the picker's copy", async () => {
  const file = await pickOneFile();

  file.release();

  expect(new File(file.uri).exists).toBe(false);
});

test('cancelling the picker returns no files', async () => {
  expect(await pickFiles(OPTIONS)).toEqual([]);
});

test('a denied permission stops the picker on iOS only', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickFiles(OPTIONS)).toEqual(Platform.OS === 'ios' ? 'denied' : []);
});

test('pickFiles rejects when the picker is unavailable', async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(new Error('unavailable'));

  await expect(pickFiles(OPTIONS)).rejects.toThrow('unavailable');
});
