import type { Bytes, KeyValueStorage } from '@forum/core/platform';
import { openDB, unwrap, type DBSchema } from 'idb';

interface StorageSchema extends DBSchema {
  entries: { key: string; value: Bytes };
}

export function createStorage(): KeyValueStorage {
  const connection = openDB<StorageSchema>('private-forum', 1, {
    upgrade(database) {
      database.createObjectStore('entries');
    },
  });

  // Bulk calls use the unwrapped store and await only the transaction, which avoids a proxy and a promise per key.
  return {
    async getMany(keys) {
      const transaction = (await connection).transaction('entries');
      const store = unwrap(transaction.store);
      const requests = keys.map((key) => store.get(key) as IDBRequest<Bytes | undefined>);
      await transaction.done;
      return requests.map((request) => request.result);
    },
    listKeys: async (prefix) => (await connection).getAllKeys('entries', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    async writeBatch(entries) {
      const transaction = (await connection).transaction('entries', 'readwrite', { durability: 'strict' });
      const store = unwrap(transaction.store);
      for (const [key, value] of entries) {
        if (value === null) store.delete(key);
        else store.put(value, key);
      }
      await transaction.done;
    },
    clear: async () => (await connection).clear('entries'),
  };
}
