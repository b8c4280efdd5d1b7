import type { Bytes, KeyStore, KeyValueStorage } from './platform';

export function createMemoryStorage<Value = Bytes>(): KeyValueStorage<Value> {
  const values = new Map<string, Value>();
  return {
    getMany: (keys) => Promise.resolve(keys.map((key) => structuredClone(values.get(key)))),
    listKeys: (prefix) => Promise.resolve([...values.keys()].filter((key) => key.startsWith(prefix)).sort()),
    writeBatch(entries) {
      for (const [key, value] of entries) {
        if (value === null) values.delete(key);
        else values.set(key, structuredClone(value));
      }
      return Promise.resolve();
    },
    clear: () => Promise.resolve(values.clear()),
  };
}

export function createMemoryKeyStore(): KeyStore {
  const secrets = createMemoryStorage<string>();
  return {
    getSecret: async (name) => (await secrets.getMany([name]))[0] ?? null,
    setSecret: (name, value) => secrets.writeBatch([[name, value]]),
    deleteSecret: (name) => secrets.writeBatch([[name, null]]),
  };
}
