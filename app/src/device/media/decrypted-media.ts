import { listChunkIndexes } from '@forum/core/keys/file-cipher';
import type { Bytes } from '@forum/core/platform';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent } from './delete-if-present';
import type { ChunkedVideo, MediaUri } from './device-media';

const DECRYPTED_DIRECTORY_NAME = 'decrypted-media';

/** expo-image-picker and expo-image-manipulator write plaintext copies to the last two. */
const PLAINTEXT_DIRECTORY_NAMES = [DECRYPTED_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

/** iOS chooses a demuxer by the file's extension. */
const VIDEO_EXTENSIONS: Record<string, string> = { 'video/quicktime': 'mov', 'video/webm': 'webm' };

let createdFileCount = 0;

/** Erases what a force-quit left behind. */
export function prepareDecryptedMedia(): void {
  for (const name of PLAINTEXT_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
}

function createCacheFile(extension: string): { file: File } & MediaUri {
  createdFileCount += 1;
  const file = new File(Paths.cache, DECRYPTED_DIRECTORY_NAME, `${createdFileCount}.${extension}`);
  file.create({ intermediates: true });
  return { file, uri: file.uri, release: () => deleteIfPresent(file) };
}

export function createImageUri(jpeg: Bytes): MediaUri {
  const { file, ...mediaUri } = createCacheFile('jpg');
  file.write(jpeg);
  return mediaUri;
}

export async function createVideoUri(video: ChunkedVideo, onProgress?: (fraction: number) => void): Promise<MediaUri> {
  const { file, ...mediaUri } = createCacheFile(VIDEO_EXTENSIONS[video.mimeType] ?? 'mp4');
  const indexes = listChunkIndexes(video.byteCount);
  try {
    for (const index of indexes) {
      file.write(await video.readChunk(index), { append: true });
      onProgress?.((index + 1) / indexes.length);
    }
    return mediaUri;
  } catch (error) {
    mediaUri.release();
    throw error;
  }
}
