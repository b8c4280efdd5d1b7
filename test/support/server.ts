import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskBlobStore } from '@forum/server/blobs/disk-blob-store';
import { createServer, type Server } from '@forum/server/create-server';
import type { Database } from '@forum/server/db/database';
import { registerWebApp } from '@forum/server/http/web-app';
import type { ServerParts } from '@forum/server/server-context';
import { parseServerSettings } from '@forum/server/settings';
import { createAdjustableClock, type AdjustableClock } from '../../dev/adjustable-clock';
import { localAiProvider } from '../../dev/ai/local-provider';
import { createMemoryMailbox, type MemoryMailbox } from '../../dev/memory-mailbox';
import { createTestDatabase } from './database';

export const TEST_SETTINGS = { SERVER_SECRET: 'a-server-secret-used-only-by-tests', RATE_LIMIT_MULTIPLIER: '10000' };

export interface TestServerOptions {
  /** Overrides settings, by their names in the environment. */
  settings?: Record<string, string>;
  /** Overrides parts. A `db` given here is shared with another server, and is not closed. */
  parts?: Partial<ServerParts>;
  /** The output of `expo export`, to serve as the web app. */
  webAppDirectory?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

export interface TestServer extends Server {
  url: string;
  db: Database;
  blobDirectory: string;
  mailbox: MemoryMailbox;
  clock: AdjustableClock;
  /** Every line that the server has logged. */
  logs: readonly string[];
  runJob: (name: string) => Promise<void>;
  /** Registers work that `close` does first, such as closing a client. */
  addCleanup: (cleanup: () => Promise<void>) => void;
}

/** Starts the real server on loopback, with its own database. `close` drops that database. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const db = options.parts?.db ?? (await createTestDatabase());
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'forum-test-blobs-'));
  const mailbox = createMemoryMailbox();
  const clock = createAdjustableClock();
  const logs: string[] = [];
  const cleanups: (() => Promise<void>)[] = [];
  const server = await createServer({
    db,
    clock,
    mailer: mailbox,
    ai: localAiProvider,
    blobs: createDiskBlobStore(blobDirectory),
    settings: parseServerSettings({ ...TEST_SETTINGS, ...options.settings }),
    logDestination: { write: (line) => void logs.push(line) },
    ...options.parts,
  });
  if (options.webAppDirectory) await registerWebApp(server.app, options.webAppDirectory);
  const url = await server.app.listen({ host: '127.0.0.1', port: options.port ?? 0 });

  return {
    ...server,
    url,
    db,
    blobDirectory,
    mailbox,
    clock,
    logs,
    runJob(name) {
      const job = server.jobs.find((candidate) => candidate.name === name);
      if (!job) throw new Error(`No job is named "${name}"`);
      return job.run(server.context);
    },
    addCleanup: (cleanup) => void cleanups.push(cleanup),
    async close() {
      await Promise.all(cleanups.map((cleanup) => cleanup()));
      await server.close();
      await rm(blobDirectory, { recursive: true, force: true });
      if (!options.parts?.db) await db.close();
    },
  };
}
