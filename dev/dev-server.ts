import { createDiskBlobStore } from '@forum/server/blobs/disk-blob-store';
import { createServer, type Server } from '@forum/server/create-server';
import type { ServerParts } from '@forum/server/server-context';
import { parseServerSettings } from '@forum/server/settings';
import { DEV_BLOB_DIRECTORY, loadDevSecret } from './data-directory';

/** Every demo member connects from the same address, so the rate limits are raised. */
const DEFAULT_SETTINGS = { LOG_LEVEL: 'warn', RATE_LIMIT_MULTIPLIER: '1000' };

/** The real server with the dev stand-ins. It serves both the demo seeding and `npm run dev`. */
export function createDevServer(
  parts: Pick<ServerParts, 'db' | 'mailer' | 'clock'> & Partial<ServerParts>,
): Promise<Server> {
  return createServer({
    blobs: createDiskBlobStore(DEV_BLOB_DIRECTORY),
    settings: parseServerSettings({ ...DEFAULT_SETTINGS, SERVER_SECRET: loadDevSecret(), ...process.env }),
    ...parts,
  });
}
