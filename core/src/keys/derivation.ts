import type { CryptoProvider } from '../platform';
import { decodeBase64Url, encodeBase64Url, encodeUtf8 } from './encoding';
import { deriveArgon2id, deriveHkdf, KEY_LENGTH } from './primitives';

// The prefix and the labels are part of the stored format.
const LABEL_PREFIX = 'private-forum/1/';

export type KeyPurpose =
  | 'login-secret'
  | 'password-wrap'
  | 'recovery-secret'
  | 'recovery-wrap'
  | 'account-key-id'
  | 'account-verifier'
  | 'account-seal'
  | 'pair-seal'
  | 'forum-seal'
  | 'invite-lookup'
  | 'invite-wrap';

export function generateKey(crypto: CryptoProvider): string {
  return encodeBase64Url(crypto.getRandomBytes(KEY_LENGTH));
}

export async function deriveSubkey(crypto: CryptoProvider, key: string, purpose: KeyPurpose): Promise<string> {
  return encodeBase64Url(await deriveHkdf(crypto, decodeBase64Url(key), encodeUtf8(LABEL_PREFIX + purpose)));
}

/** Derives a key from a typed secret with Argon2id. NFKC gives the same bytes on every keyboard. */
export async function stretchSecret(crypto: CryptoProvider, secret: string, saltLabel: string): Promise<string> {
  const salt = encodeUtf8(LABEL_PREFIX + saltLabel);
  return encodeBase64Url(await deriveArgon2id(crypto, encodeUtf8(secret.normalize('NFKC')), salt));
}
