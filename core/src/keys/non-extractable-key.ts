import type { Bytes, CryptoProvider } from '../platform';
import { decodeJson, encodeJson } from './encoding';

/** A secret encrypted under its own key. IndexedDB can store that key, and no script can export it. */
export interface ProtectedSecret {
  key: CryptoKey;
  iv: Bytes;
  ciphertext: ArrayBuffer;
}

const name = 'AES-GCM';

export async function protectSecret(crypto: CryptoProvider, secret: string): Promise<ProtectedSecret> {
  const key = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
  const iv = crypto.getRandomBytes(12);
  return { key, iv, ciphertext: await crypto.subtle.encrypt({ name, iv }, key, encodeJson(secret)) };
}

export async function revealSecret(crypto: CryptoProvider, { key, iv, ciphertext }: ProtectedSecret): Promise<string> {
  return decodeJson(new Uint8Array(await crypto.subtle.decrypt({ name, iv }, key, ciphertext))) as string;
}
