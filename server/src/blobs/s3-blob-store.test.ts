import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import which from 'which';
import { defineBlobStoreContract } from '../../../test/support/blob-store-contract';
import { startSeaweedFs } from '../../../test/support/seaweedfs';
import { StorageFullError } from './blob-store';
import { createS3BlobStore } from './s3-blob-store';

const weedPath = process.env.WEED_PATH || which.sync('weed', { nothrow: true });

describe.skipIf(!weedPath)('against SeaweedFS (needs "weed" on PATH, or WEED_PATH)', () => {
  let seaweedFs;
  let store;

  beforeAll(async () => {
    seaweedFs = await startSeaweedFs(weedPath);
    store = createS3BlobStore(seaweedFs.settings);
    await vi.waitFor(() => store.writePart('forum/first', '0', Uint8Array.of(1)), { timeout: 110_000, interval: 500 });
  }, 120_000);
  afterAll(() => seaweedFs.stop());

  defineBlobStoreContract(() => store);

  test('a wrong secret key is an error, not a missing part', async () => {
    const misconfiguredStore = createS3BlobStore({ ...seaweedFs.settings, S3_SECRET_ACCESS_KEY: 'wrong' });

    await expect(misconfiguredStore.readPart('forum/first', '0')).rejects.toThrow('signature');
  });
});

test('status 507 is reported as StorageFullError', async () => {
  const fullServer = createServer((_request, response) => response.writeHead(507).end()).listen(0, '127.0.0.1');
  onTestFinished(() => void fullServer.close());
  await once(fullServer, 'listening');
  const store = createS3BlobStore({
    S3_ENDPOINT: `http://127.0.0.1:${fullServer.address().port}`,
    S3_REGION: 'us-east-1',
    S3_BUCKET: 'forum-test',
    S3_ACCESS_KEY_ID: 'access-key',
    S3_SECRET_ACCESS_KEY: 'secret-key',
  });

  await expect(store.writePart('forum/file', '0', Uint8Array.of(1))).rejects.toThrow(StorageFullError);
});
