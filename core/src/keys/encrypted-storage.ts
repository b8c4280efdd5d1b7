import type { KeyValueStorage, Platform } from '../platform';
import { generateKey } from './derivation';
import { decodeBase64Url, decodeJson, encodeJson, encodeUtf8 } from './encoding';
import { createCipher, type Cipher } from './primitives';

const DEVICE_KEY_NAME = 'device-key';

/** JSON values, encrypted under a key in the device's key store. `clear` also destroys that key. */
export interface EncryptedStorage extends KeyValueStorage<unknown> {
  /** Makes the next operation read the device key again, as another tab may have replaced it. */
  discardCachedKey: () => void;
}

function loadDeviceCipher({ crypto, keyStore, tabs }: Platform): Promise<Cipher> {
  return tabs.runExclusive(DEVICE_KEY_NAME, async () => {
    let key = await keyStore.getSecret(DEVICE_KEY_NAME);
    if (key === null) {
      key = generateKey(crypto);
      await keyStore.setSecret(DEVICE_KEY_NAME, key);
    }
    return createCipher(crypto, decodeBase64Url(key));
  });
}

/** Each value's storage key is its associated data, so a value cannot be moved to another key. */
export function createEncryptedStorage(platform: Platform): EncryptedStorage {
  let cachedCipher: Promise<Cipher> | undefined;
  let lastWrite = Promise.resolve();

  function getCipher(): Promise<Cipher> {
    cachedCipher ??= loadDeviceCipher(platform).catch((error: unknown) => {
      cachedCipher = undefined;
      throw error;
    });
    return cachedCipher;
  }

  /** Encryption is asynchronous, so without the queue a small write could overtake an earlier, larger one. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }

  return {
    async getMany(keys) {
      await lastWrite;
      const [payloads, cipher] = await Promise.all([platform.storage.getMany(keys), getCipher()]);
      const values = keys.map(async (key, index) => {
        const payload = payloads[index];
        return payload && decodeJson(await cipher.decrypt(payload, encodeUtf8(key)));
      });
      return Promise.all(values);
    },
    listKeys: (prefix) => lastWrite.then(() => platform.storage.listKeys(prefix)),
    writeBatch(entries) {
      // Serialized before the first await, because the caller may mutate the values afterwards.
      const plaintexts = entries.map(([key, value]) => [key, value === null ? null : encodeJson(value)] as const);
      return enqueueWrite(async () => {
        const cipher = await getCipher();
        const payloads = plaintexts.map(
          async ([key, plaintext]) => [key, plaintext && (await cipher.encrypt(plaintext, encodeUtf8(key)))] as const,
        );
        await platform.storage.writeBatch(await Promise.all(payloads));
      });
    },
    clear: () =>
      enqueueWrite(async () => {
        await platform.keyStore.deleteSecret(DEVICE_KEY_NAME);
        cachedCipher = undefined;
        await platform.storage.clear();
      }),
    discardCachedKey() {
      cachedCipher = undefined;
    },
  };
}
