import { readPlaintextPart, type MediaContent } from '@forum/core/features/media/upload';
import { createFileCipher, listFileParts } from '@forum/core/keys/file-cipher';
import type { ServerServices } from '../../server-context';
import { serverCrypto } from '../../server-secret';
import { reserveBlob, updateUploadState, type BlobAddress } from './blob-records';
import { discardUpload } from './erase-blobs';
import { storePart } from './store-part';

interface GeneratedVideo extends BlobAddress, MediaContent {
  uploaderId: string;
  /** Sent by the device, and never stored in the clear. */
  fileKey: string;
}

/**
 * Seals and stores the file of a pending `generated_video` row, replacing any earlier attempt. The caller then commits
 * `generationStatus: 'ready'` with the content's `byteCount`. Rejects with `RefusalError` if there is no room.
 */
export async function storeGeneratedVideo(services: ServerServices, video: GeneratedVideo): Promise<void> {
  const { forumId, id, uploaderId, fileKey } = video;
  const { byteCount } = video.content;
  await discardUpload(services, video);
  const isReserved = await reserveBlob(services, { forumId, id, uploaderId, byteCount, kind: 'video' });
  if (!isReserved) throw new Error('storeGeneratedVideo requires an id that has no stored file');
  const cipher = await createFileCipher(serverCrypto, { id, fileKey, byteCount });
  for (const part of listFileParts(byteCount)) {
    await storePart(services, video, part, await cipher.sealPart(part, await readPlaintextPart(video, part)));
  }
  await updateUploadState(services, video, 'complete');
}
