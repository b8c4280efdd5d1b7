import { createMemorySource } from '@forum/core/features/media/byte-source';
import { listChunkIndexes } from '@forum/core/keys/file-cipher';
import type { DeviceMedia, MediaUri, PickedFile } from '@/device/media/device-media';

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const PIXEL_SIZE = { width: 640, height: 480 };

export function createPickedFile(name = 'IMG_0001.jpg', content: Uint8Array = JPEG_SIGNATURE): PickedFile {
  return { ...createMemorySource(content), name, uri: `file:///picked/${name}`, release: jest.fn() };
}

/** The library returns one photo unless a test mocks `pickFiles`. */
export function createTestMedia() {
  const openUris = new Set<string>();
  let createdUriCount = 0;

  function createUri(): MediaUri {
    const uri = `file:///decrypted/${createdUriCount++}`;
    openUris.add(uri);
    return { uri, release: () => void openUris.delete(uri) };
  }

  const media = {
    pickFiles: jest.fn<ReturnType<DeviceMedia['pickFiles']>, unknown[]>(async () => [createPickedFile()]),
    encodePhoto: async (file) => ({
      ...PIXEL_SIZE,
      jpeg: await file.readRange(0, file.byteCount),
      thumbnail: JPEG_SIGNATURE,
    }),
    downscalePhoto: async (jpeg) => jpeg,
    inspectVideo: async () => ({ ...PIXEL_SIZE, durationMs: 2000, thumbnail: JPEG_SIGNATURE }),
    createImageUri: createUri,
    async createVideoUri({ byteCount, readChunk }) {
      for (const index of listChunkIndexes(byteCount)) await readChunk(index);
      return createUri();
    },
  } satisfies DeviceMedia;

  return { ...media, openUris };
}
