import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { StorageFullError, type BlobStore } from './blob-store';

const TEMPORARY_SUFFIX = '.tmp';

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as NodeJS.ErrnoException).code ?? '');
}

function ignoreMissingFile(error: unknown): null {
  if (hasErrorCode(error, 'ENOENT')) return null;
  throw error;
}

/** A rename survives a power failure only once its directory is flushed. Windows cannot flush a directory. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Stores each part as the file `<rootDirectory>/<blobKey>/<partName>`. */
export function createDiskBlobStore(rootDirectory: string): BlobStore {
  return {
    async writePart(blobKey, partName, content) {
      const directory = path.join(rootDirectory, blobKey);
      const temporaryPath = path.join(directory, randomUUID() + TEMPORARY_SUFFIX);
      try {
        await mkdir(directory, { recursive: true, mode: 0o700 });
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, path.join(directory, partName));
        await flushDirectory(directory);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        if (hasErrorCode(error, 'ENOSPC', 'EDQUOT')) throw new StorageFullError('Disk is full', { cause: error });
        throw error;
      }
    },
    readPart: (blobKey, partName) => readFile(path.join(rootDirectory, blobKey, partName)).catch(ignoreMissingFile),
    async listParts(blobKey) {
      const fileNames = await readdir(path.join(rootDirectory, blobKey)).catch(ignoreMissingFile);
      return (fileNames ?? []).filter((fileName) => !fileName.endsWith(TEMPORARY_SUFFIX));
    },
    // A concurrent write can make one attempt fail with ENOTEMPTY.
    deleteBlob: (blobKey) => rm(path.join(rootDirectory, blobKey), { recursive: true, force: true, maxRetries: 3 }),
  };
}
