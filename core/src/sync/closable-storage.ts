import type { KeyValueStorage } from '../platform';

/** Wraps `storage` so that no write of a closed sync client can follow the wipe at sign-out. */
export function createClosableStorage(
  storage: KeyValueStorage<unknown>,
): KeyValueStorage<unknown> & { close: () => Promise<void> } {
  const activeWrites = new Set<Promise<void>>();
  let isClosed = false;
  return {
    getMany: (keys) => storage.getMany(keys),
    listKeys: (prefix) => storage.listKeys(prefix),
    clear: () => storage.clear(),
    async writeBatch(entries) {
      if (isClosed) throw new Error('writeBatch was called after the sync client closed');
      const write = storage.writeBatch(entries);
      activeWrites.add(write);
      await write.finally(() => activeWrites.delete(write));
    },
    async close() {
      isClosed = true;
      await Promise.allSettled(activeWrites);
    },
  };
}
