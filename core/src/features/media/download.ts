import { mapAsync } from 'es-toolkit/array/mapAsync';
import type { Session } from '../../client/session';
import { buildRoutePath } from '../../http/api';
import { CHUNK_BYTES, createFileCipher, listChunkIndexes, type FilePart } from '../../keys/file-cipher';
import type { Bytes } from '../../platform';
import { readCachedPart, writeCachedPart } from './part-cache';
import { requestPart } from './part-request';
import { readPartRoute } from './routes';
import type { MediaFile } from './tables';

const CONCURRENT_CHUNK_COUNT = 4;

/** Returns the plaintext of one part, from the device's cache or the server. */
export async function downloadPart(
  session: Session,
  file: MediaFile,
  part: FilePart,
  signal?: AbortSignal,
): Promise<Bytes> {
  const cipher = await createFileCipher(session.platform.crypto, file);
  const cachedPayload = await readCachedPart(session, file.id, part);
  if (cachedPayload) return cipher.openPart(part, cachedPayload);

  const path = buildRoutePath(readPartRoute, { params: { id: file.id, part } });
  const payload = await requestPart(session.api, path, { signal });
  const plaintext = await cipher.openPart(part, payload);
  // Not awaited: a durable write takes longer than showing the image.
  void writeCachedPart(session, file, part, payload);
  return plaintext;
}

/** Returns the whole plaintext in memory. Read a video with `downloadPart` instead. */
export async function downloadContent(session: Session, file: MediaFile, signal?: AbortSignal): Promise<Bytes> {
  const chunks = await mapAsync(
    listChunkIndexes(file.byteCount),
    (index) => downloadPart(session, file, index, signal),
    {
      concurrency: CONCURRENT_CHUNK_COUNT,
    },
  );
  const content = new Uint8Array(file.byteCount);
  chunks.forEach((chunk, index) => content.set(chunk, index * CHUNK_BYTES));
  return content;
}
