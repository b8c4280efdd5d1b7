import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createMemorySource } from '@forum/core/features/media/byte-source';
import { uploadMedia, type PreparedMedia } from '@forum/core/features/media/upload';
import { addVaultItem } from '@forum/core/features/vault/commands';
import type { TestMember } from './forum';
import type { TestServer } from './server';

/** A photo whose content and thumbnail are arbitrary bytes. Only a screen needs them to be a JPEG. */
export function createTestPhoto(content: Uint8Array | string = 'photo', thumbnail = content): PreparedMedia {
  return {
    kind: 'photo',
    mimeType: 'image/jpeg',
    width: 640,
    height: 480,
    durationMs: null,
    content: createMemorySource(Buffer.from(content)),
    thumbnail: new Uint8Array(Buffer.from(thumbnail)),
  };
}

export function createTestVideo(
  content: Uint8Array | string = 'video',
  thumbnail: Uint8Array | string = 'poster',
): PreparedMedia {
  return { ...createTestPhoto(content, thumbnail), kind: 'video', mimeType: 'video/mp4', durationMs: 8000 };
}

/** Occurs as text in each sample video. */
export const SAMPLE_LATITUDE = '+12.3456';

/** Every test runner starts in the repository's root. */
export function readSampleFile(fileName: string): Promise<Buffer> {
  return readFile(path.join('test/support/sample-files', fileName));
}

/** Uploads a file that no row refers to yet. The result is a command's `uploadedMediaSchema` argument. */
export function uploadTestMedia({ client }: TestMember, prepared = createTestPhoto()) {
  return uploadMedia(client.session, prepared);
}

export async function addTestVaultItem(
  member: TestMember,
  prepared = createTestPhoto(),
  albumId: string | null = null,
) {
  const media = await uploadTestMedia(member, prepared);
  await member.sync.execute(addVaultItem, { media, albumId });
  return media;
}

/** Returns the server's stored files whose path includes `id`: a file's id or a forum's. By default, all of them. */
export async function readStoredFiles({ blobDirectory }: TestServer, id = '') {
  const entries = await readdir(blobDirectory, { recursive: true, withFileTypes: true });
  const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
  return Promise.all(
    filePaths
      .filter((filePath) => filePath.includes(id))
      .map(async (filePath) => ({ filePath, content: await readFile(filePath) })),
  );
}
