import { CHUNK_BYTES, listChunkIndexes } from '@forum/core/keys/file-cipher';
import type { Bytes } from '@forum/core/platform';
import { createObjectUri } from './browser-file.web';
import type { ChunkedVideo, MediaUri } from './device-media';
import { VIDEO_PATH_PREFIX, type VideoRangeReply, type VideoRangeRequest } from './video-range-protocol';

const videosByPathname = new Map<string, ChunkedVideo>();

async function readVideoRange({ pathname, start }: VideoRangeRequest): Promise<VideoRangeReply> {
  const video = videosByPathname.get(pathname);
  if (!video || start >= video.byteCount) return null;
  const chunk = await video.readChunk(Math.floor(start / CHUNK_BYTES));
  return { bytes: chunk.subarray(start % CHUNK_BYTES), byteCount: video.byteCount, mimeType: video.mimeType };
}

async function answerRangeRequest({ data, ports: [port] }: MessageEvent<VideoRangeRequest | null>): Promise<void> {
  if (data?.type !== 'video-range') return;
  // The player reports the failed request to the member.
  const reply = await readVideoRange(data).catch(() => null);
  port?.postMessage(reply, reply ? [reply.bytes.buffer] : []);
}

/** Some private windows have no service workers. */
function getServiceWorkers(): ServiceWorkerContainer | undefined {
  return navigator.serviceWorker;
}

export function prepareDecryptedMedia(): void {
  getServiceWorkers()?.addEventListener('message', (event) => void answerRangeRequest(event));
}

export function createImageUri(jpeg: Bytes): MediaUri {
  return createObjectUri(new Blob([jpeg], { type: 'image/jpeg' }));
}

async function downloadVideo(video: ChunkedVideo, onProgress?: (fraction: number) => void): Promise<MediaUri> {
  const indexes = listChunkIndexes(video.byteCount);
  const chunks: Blob[] = [];
  for (const index of indexes) {
    chunks.push(new Blob([await video.readChunk(index)]));
    onProgress?.(chunks.length / indexes.length);
  }
  return createObjectUri(new Blob(chunks, { type: video.mimeType }));
}

export function createVideoUri(video: ChunkedVideo, onProgress?: (fraction: number) => void): Promise<MediaUri> {
  // No worker controls the page after a forced reload.
  if (!getServiceWorkers()?.controller) return downloadVideo(video, onProgress);
  const uri = VIDEO_PATH_PREFIX + crypto.randomUUID();
  videosByPathname.set(uri, video);
  return Promise.resolve({ uri, release: () => void videosByPathname.delete(uri) });
}
