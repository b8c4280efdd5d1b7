import { appendFileSync, existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { KeyValueStorage, Platform } from '@forum/core/platform';

const HEADER_BYTES = 4;
const COMPACTION_THRESHOLD_BYTES = 32 * 1024 * 1024;

function encodeBatch(entries): Buffer {
  const payload = serialize(entries);
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeUInt32BE(payload.length);
  return Buffer.concat([header, payload]);
}

/** Omits an incomplete last batch. */
function* decodeBatches(log: Buffer) {
  for (let start = HEADER_BYTES; start <= log.length;) {
    const end = start + log.readUInt32BE(start - HEADER_BYTES);
    if (end > log.length) return;
    yield deserialize(log.subarray(start, end));
    start = end + HEADER_BYTES;
  }
}

/** An append-only log of batches: atomic, and durable against SIGKILL, like the app's SQLite and IndexedDB. */
function createFileStorage<Value>(filePath: string): KeyValueStorage<Value> {
  const values = new Map<string, Value>();

  function applyBatch(entries) {
    for (const [key, value] of entries) {
      if (value === null) values.delete(key);
      else values.set(key, value);
    }
  }

  function compactLog() {
    writeFileSync(`${filePath}.tmp`, encodeBatch([...values]));
    renameSync(`${filePath}.tmp`, filePath);
  }

  if (existsSync(filePath)) for (const entries of decodeBatches(readFileSync(filePath))) applyBatch(entries);
  compactLog();
  return {
    getMany: async (keys) => keys.map((key) => values.get(key)),
    listKeys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort(),
    async writeBatch(entries) {
      appendFileSync(filePath, encodeBatch(entries));
      applyBatch(entries);
      if (statSync(filePath).size > COMPACTION_THRESHOLD_BYTES) compactLog();
    },
    async clear() {
      values.clear();
      compactLog();
    },
  };
}

/** Returns the stores of a device that outlives its process. Only one process at a time may open `directory`. */
export function openFileDevice(directory: string): Pick<Platform, 'storage' | 'keyStore'> {
  mkdirSync(directory, { recursive: true });
  const secrets = createFileStorage<string>(path.join(directory, 'secrets'));
  return {
    storage: createFileStorage(path.join(directory, 'storage')),
    keyStore: {
      getSecret: async (name) => (await secrets.getMany([name]))[0] ?? null,
      setSecret: (name, value) => secrets.writeBatch([[name, value]]),
      deleteSecret: (name) => secrets.writeBatch([[name, null]]),
    },
  };
}
