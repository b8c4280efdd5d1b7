import { protectSecret, revealSecret, type ProtectedSecret } from '@forum/core/keys/non-extractable-key';
import type { KeyStore } from '@forum/core/platform';
import { openDB, type DBSchema } from 'idb';
import { cryptoProvider } from './crypto';

interface KeyStoreSchema extends DBSchema {
  secrets: { key: string; value: ProtectedSecret };
}

export function createKeyStore(): KeyStore {
  const connection = openDB<KeyStoreSchema>('private-forum-keys', 1, {
    upgrade(database) {
      database.createObjectStore('secrets');
    },
  });
  return {
    async getSecret(name) {
      const protectedSecret = await (await connection).get('secrets', name);
      return protectedSecret ? revealSecret(cryptoProvider, protectedSecret) : null;
    },
    async setSecret(name, value) {
      const protectedSecret = await protectSecret(cryptoProvider, value);
      const transaction = (await connection).transaction('secrets', 'readwrite', { durability: 'strict' });
      await Promise.all([transaction.store.put(protectedSecret, name), transaction.done]);
    },
    deleteSecret: async (name) => (await connection).delete('secrets', name),
  };
}
