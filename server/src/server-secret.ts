import { createHmac, hkdfSync } from 'node:crypto';
import { decodeBase64Url, decodeJson, encodeBase64Url, encodeJson } from '@forum/core/keys/encoding';
import { createCipher, KEY_LENGTH } from '@forum/core/keys/primitives';
import type { Bytes, CryptoProvider } from '@forum/core/platform';

/** Protects what the server must read or recognize, so that its database and backups alone do not reveal it. */
export interface ServerSecret {
  tokenKey: Bytes;
  /** HMAC-SHA-256. Start `parts` with a label that names the purpose. */
  computeHash: (...parts: string[]) => string;
  /** `binding` names the purpose and the row. The value decrypts only with the same binding. */
  encrypt: (binding: readonly string[], value: unknown) => Promise<string>;
  /** Rejects if `ciphertext` was altered, or was made with another binding or secret. */
  decrypt: (binding: readonly string[], ciphertext: string) => Promise<unknown>;
}

export const serverCrypto: Omit<CryptoProvider, 'deriveArgon2id'> = {
  subtle: crypto.subtle,
  getRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
};

function deriveKey(secret: string, purpose: string): Bytes {
  return new Uint8Array(hkdfSync('sha256', secret, '', `private-forum/1/server/${purpose}`, KEY_LENGTH));
}

export async function createServerSecret(secret: string): Promise<ServerSecret> {
  const hashKey = deriveKey(secret, 'hash');
  const cipher = await createCipher(serverCrypto, deriveKey(secret, 'encryption'));
  return {
    tokenKey: deriveKey(secret, 'token'),
    computeHash: (...parts) => createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url'),
    encrypt: async (binding, value) => encodeBase64Url(await cipher.encrypt(encodeJson(value), encodeJson(binding))),
    decrypt: async (binding, ciphertext) =>
      decodeJson(await cipher.decrypt(decodeBase64Url(ciphertext), encodeJson(binding))),
  };
}
