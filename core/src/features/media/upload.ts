import { forEachAsync } from 'es-toolkit/array/forEachAsync';
import { retry } from 'es-toolkit/function/retry';
import type { Session } from '../../client/session';
import { generateKey } from '../../keys/derivation';
import { createFileCipher, getChunkRange, listFileParts, type FilePart } from '../../keys/file-cipher';
import type { Bytes } from '../../platform';
import { ConnectionRequiredError } from '../../sync/errors';
import { generateId } from '../../sync/ids';
import { getBackoffDelay } from '../../sync/link/backoff';
import type { UploadedMedia } from './attachment';
import type { ByteSource } from './byte-source';
import { writeCachedPart } from './part-cache';
import { requestPart } from './part-request';
import { cancelUploadRoute, continueUploadRoute, SEALED_PART_CONTENT_TYPE } from './routes';

const CONCURRENT_PART_COUNT = 5;
const AUTOMATIC_RETRY_COUNT = 3;

export interface MediaContent {
  content: ByteSource;
  /** A JPEG. */
  thumbnail: Bytes;
}

/** A photo or video that is upright and has no location data. */
export type PreparedMedia = MediaContent & Pick<UploadedMedia, 'kind' | 'mimeType' | 'width' | 'height' | 'durationMs'>;

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface MediaUpload {
  /** Sends the parts that the server lacks. After a rejection, calling it again resumes. */
  sendParts: (options?: TransferOptions) => Promise<UploadedMedia>;
  /** Erases the sent parts, unless a row refers to them. The server also erases an abandoned upload by itself. */
  discardParts: () => Promise<void>;
}

export function readPlaintextPart({ content, thumbnail }: MediaContent, part: FilePart): Promise<Bytes> {
  return part === 'thumbnail'
    ? Promise.resolve(thumbnail)
    : content.readRange(...getChunkRange(content.byteCount, part));
}

export function createMediaUpload(session: Session, prepared: PreparedMedia): MediaUpload {
  const { api, platform } = session;
  const { kind, mimeType, width, height, durationMs } = prepared;
  const { byteCount } = prepared.content;
  const file = { id: generateId(platform.crypto), fileKey: generateKey(platform.crypto), byteCount };
  const media: UploadedMedia = { ...file, kind, mimeType, width, height, durationMs, recipientId: null };
  const params = { id: file.id };

  async function sendMissingParts({ signal, onProgress }: TransferOptions): Promise<void> {
    const cipher = await createFileCipher(platform.crypto, file);
    const partCount = listFileParts(byteCount).length;
    for (;;) {
      const { targets, missingPartCount } = await api.call(continueUploadRoute, { params, body: { kind, byteCount } });
      if (targets.length === 0) return;
      let storedPartCount = partCount - missingPartCount;
      await forEachUntilFailure(targets, async ({ part, url }) => {
        const body = await cipher.sealPart(part, await readPlaintextPart(prepared, part));
        const headers = { 'content-type': SEALED_PART_CONTENT_TYPE };
        await requestPart(api, url, { method: 'PUT', headers, body, signal });
        await writeCachedPart(session, media, part, body);
        storedPartCount += 1;
        onProgress?.(storedPartCount / partCount);
      });
    }
  }

  return {
    async sendParts(options = {}) {
      await retry(() => sendMissingParts(options), {
        retries: AUTOMATIC_RETRY_COUNT,
        delay: getBackoffDelay,
        signal: options.signal,
        shouldRetry: (error) => error instanceof ConnectionRequiredError,
      });
      return media;
    },
    async discardParts() {
      await api.call(cancelUploadRoute, { params });
    },
  };
}

/** Rejects with the first failure only after the running tasks settle, so that a retry never overlaps them. */
async function forEachUntilFailure<Item>(items: readonly Item[], task: (item: Item) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  const runTask = async (item: Item): Promise<void> => {
    if (errors.length === 0) await task(item).catch((error: unknown) => errors.push(error));
  };
  await forEachAsync(items, runTask, { concurrency: CONCURRENT_PART_COUNT });
  if (errors.length > 0) throw errors[0];
}

/** Seals and sends a file. Pass the result to a command whose arguments include `uploadedMediaSchema`. */
export function uploadMedia(session: Session, prepared: PreparedMedia): Promise<UploadedMedia> {
  return createMediaUpload(session, prepared).sendParts();
}
