import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Holds what the dev server keeps outside PostgreSQL. Git ignores it. */
const DATA_DIRECTORY = path.join(import.meta.dirname, '../.data');

export const DEV_BLOB_DIRECTORY = path.join(DATA_DIRECTORY, 'dev-blobs');

/** Returns the same random secret on every start, so that sign-ins survive a restart. */
export function loadDevSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'server-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(DATA_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}
