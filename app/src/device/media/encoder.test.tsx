import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { downscalePhoto, encodePhoto, inspectVideo } from './encoder';

// The mocks follow the libraries' source: a released object throws on use, and `saveAsync` writes to the cache.
// In place of pixels, a saved file holds the image's size as text.
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const FILE = { uri: 'file:///picked' };
const PHOTO_SIZE = { width: 6000, height: 8000 };
const outputDirectory = new Directory(Paths.cache, 'ImageManipulator');
const retainedObjects = new Set();

function createSharedObject(properties) {
  const sharedObject = { ...properties, release: () => void retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

function createImage({ width, height }) {
  async function saveAsync() {
    const file = new File(outputDirectory, 'output.jpg');
    file.create({ intermediates: true });
    file.write(`${width}x${height}`);
    return { uri: file.uri };
  }
  return createSharedObject({ width, height, saveAsync });
}

function createContext(source) {
  const isUri = typeof source === 'string';
  if (!isUri && !retainedObjects.has(source)) throw new Error('source was already released');
  const size = { ...(isUri ? PHOTO_SIZE : source) };
  const context = createSharedObject({
    resize(targetSize) {
      Object.assign(size, targetSize);
      return context;
    },
    renderAsync: async () => createImage(size),
  });
  return context;
}

function mockPlayer({ status = 'readyToPlay', duration = 12.5 } = {}) {
  const player = createSharedObject({
    duration,
    addListener: jest.fn(),
    replaceAsync: async () => player.addListener.mock.lastCall[1]({ status }),
    generateThumbnailsAsync: jest.fn(async () => [createSharedObject({ width: 1920, height: 1080 })]),
  });
  createVideoPlayer.mockReturnValue(player);
  return player;
}

const decodeSize = (bytes) => new TextDecoder().decode(bytes);

beforeEach(() => {
  jest.useFakeTimers();
  retainedObjects.clear();
  ImageManipulator.manipulate.mockImplementation(createContext);
});

test('a photo and its thumbnail are scaled to their formats', async () => {
  const { width, height, jpeg, thumbnail } = await encodePhoto(FILE);

  expect([width, height, decodeSize(jpeg), decodeSize(thumbnail)]).toEqual([3072, 4096, '3072x4096', '420x560']);
});

test('encodePhoto releases every native object', async () => {
  await encodePhoto(FILE);

  expect(retainedObjects.size).toBe(0);
});

test('encodePhoto rejects for an undecodable photo', async () => {
  const renderAsync = () => Promise.reject(new Error('undecodable'));
  ImageManipulator.manipulate.mockReturnValueOnce(createSharedObject({ renderAsync }));

  await expect(encodePhoto(FILE)).rejects.toThrow('undecodable');
  expect(retainedObjects.size).toBe(0);
});

test('downscalePhoto scales to the AI format', async () => {
  expect(decodeSize(await downscalePhoto(Uint8Array.of(1)))).toBe('960x1280');
});

test('downscalePhoto leaves no plaintext file', async () => {
  await downscalePhoto(Uint8Array.of(1));

  expect([...outputDirectory.list(), ...new Directory(Paths.cache, 'decrypted-media').list()]).toEqual([]);
});

test('inspectVideo returns the size, duration and thumbnail', async () => {
  mockPlayer();

  const { thumbnail, ...details } = await inspectVideo(FILE);

  expect([details, decodeSize(thumbnail)]).toEqual([{ width: 1920, height: 1080, durationMs: 12_500 }, '560x315']);
});

test.each([0, -9.223372e15])('a reported duration of %d is unknown', async (duration) => {
  const player = mockPlayer({ duration });

  expect((await inspectVideo(FILE)).durationMs).toBeNull();
  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0]);
});

test('inspectVideo rejects for an undecodable video', async () => {
  mockPlayer({ status: 'error' });

  await expect(inspectVideo(FILE)).rejects.toThrow('Failed to load the video');
  expect(retainedObjects.size).toBe(0);
});

test('inspectVideo times out when the video never loads', async () => {
  mockPlayer({ status: 'loading' });

  const outcome = inspectVideo(FILE).catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toMatch(/timed out/);
});
