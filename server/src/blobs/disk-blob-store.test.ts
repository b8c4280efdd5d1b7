import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { defineBlobStoreContract } from '../../../test/support/blob-store-contract';
import { StorageFullError } from './blob-store';
import { createDiskBlobStore } from './disk-blob-store';

vi.mock('node:fs/promises', { spy: true });

const rootDirectory = await mkdtemp(path.join(tmpdir(), 'forum-disk-store-'));
const store = createDiskBlobStore(rootDirectory);
afterAll(() => rm(rootDirectory, { recursive: true }));

defineBlobStoreContract(() => store);

test('ENOSPC is reported as StorageFullError', async () => {
  vi.mocked(writeFile).mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));

  await expect(store.writePart('forum/file', '0', Uint8Array.of(1))).rejects.toThrow(StorageFullError);
});
