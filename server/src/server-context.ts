import type { Clock } from '@forum/core/platform';
import type { FastifyBaseLogger } from 'fastify';
import type { DestinationStream } from 'pino';
import type { AiProvider } from './ai/ai-provider';
import type { JobPool } from './ai/job-pool';
import type { BlobStore } from './blobs/blob-store';
import type { Database } from './db/database';
import type { RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mail/mailer';
import type { ServerSecret } from './server-secret';
import type { ServerSettings } from './settings';
import type { SyncEngine } from './sync/engine-types';

/** What an entry point hands to `createServer`. The entry point also closes them. */
export interface ServerParts {
  db: Database;
  mailer: Mailer;
  /** Without it, the AI routes report that AI is not set up. */
  ai?: AiProvider;
  blobs: BlobStore;
  clock: Clock;
  settings: ServerSettings;
  /** Defaults to standard output. */
  logDestination?: DestinationStream;
}

/** What exists before the sync engine does, and so what command effects receive. */
export interface ServerServices extends ServerParts {
  logger: FastifyBaseLogger;
  secret: ServerSecret;
  rateLimiter: RateLimiter;
}

/** What route handlers and jobs receive. */
export interface ServerContext extends ServerServices {
  engine: SyncEngine;
  videoJobs: JobPool;
}

/** Returns the clock's time plus `offsetMs`, in the form of a `timestamptz` column. */
export function getInstant(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now() + offsetMs).toISOString();
}
