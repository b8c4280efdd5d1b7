import { hex } from '@scure/base';
import type { Bytes, CryptoProvider } from '../platform';
import { concatBytes } from './encoding';

export const KEY_LENGTH = 32;
const NONCE_LENGTH = 12;

/** Fixed in the client, so that a server cannot weaken it. Part of the stored format. */
const ARGON2_COST = { memoryKiB: 64 * 1024, iterations: 3, parallelism: 1 };

// The DER headers of RFC 8410. WebCrypto has no raw format for private keys.
const X25519_PKCS8_HEADER = hex.decode('302e020100300506032b656e04220420');
const X25519_SPKI_HEADER = hex.decode('302a300506032b656e032100');
const X25519_BASE_POINT = concatBytes(Uint8Array.of(9), new Uint8Array(KEY_LENGTH - 1));

export function deriveArgon2id(crypto: CryptoProvider, password: Bytes, salt: Bytes): Promise<Bytes> {
  return crypto.deriveArgon2id({ password, salt, ...ARGON2_COST, outputLength: KEY_LENGTH });
}

/** HKDF-SHA-256 with the default salt of RFC 5869: every input here is already a uniformly random secret. */
export async function deriveHkdf({ subtle }: CryptoProvider, secret: Bytes, info: Bytes): Promise<Bytes> {
  const key = await subtle.importKey('raw', secret, { name: 'HKDF' }, false, ['deriveBits']);
  const algorithm = { name: 'HKDF', hash: 'SHA-256', salt: new Uint8Array(KEY_LENGTH), info };
  return new Uint8Array(await subtle.deriveBits(algorithm, key, KEY_LENGTH * 8));
}

export async function deriveX25519({ subtle }: CryptoProvider, privateKey: Bytes, publicKey: Bytes): Promise<Bytes> {
  const algorithm = { name: 'X25519' };
  const [ownKey, peerKey] = await Promise.all([
    subtle.importKey('pkcs8', concatBytes(X25519_PKCS8_HEADER, privateKey), algorithm, false, ['deriveBits']),
    subtle.importKey('spki', concatBytes(X25519_SPKI_HEADER, publicKey), algorithm, true, []),
  ]);
  return new Uint8Array(await subtle.deriveBits({ ...algorithm, public: peerKey }, ownKey, KEY_LENGTH * 8));
}

export function deriveX25519PublicKey(crypto: CryptoProvider, privateKey: Bytes): Promise<Bytes> {
  return deriveX25519(crypto, privateKey, X25519_BASE_POINT);
}

/** AES-256-GCM under one imported key. A payload is a random nonce, then the ciphertext, then the tag. */
export interface Cipher {
  encrypt: (plaintext: Bytes, associatedData: Bytes) => Promise<Bytes>;
  /** Rejects if authentication fails. */
  decrypt: (payload: Bytes, associatedData: Bytes) => Promise<Bytes>;
}

export async function createCipher(crypto: Omit<CryptoProvider, 'deriveArgon2id'>, keyBytes: Bytes): Promise<Cipher> {
  const { subtle } = crypto;
  const name = 'AES-GCM';
  const key = await subtle.importKey('raw', keyBytes, { name }, false, ['encrypt', 'decrypt']);
  return {
    async encrypt(plaintext, additionalData) {
      const iv = crypto.getRandomBytes(NONCE_LENGTH);
      return concatBytes(iv, new Uint8Array(await subtle.encrypt({ name, iv, additionalData }, key, plaintext)));
    },
    async decrypt(payload, additionalData) {
      const iv = payload.slice(0, NONCE_LENGTH);
      return new Uint8Array(await subtle.decrypt({ name, iv, additionalData }, key, payload.subarray(NONCE_LENGTH)));
    },
  };
}
