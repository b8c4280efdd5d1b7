import type { CryptoProvider } from '../platform';
import * as z from '../zod';
import { deriveSubkey, type KeyPurpose } from './derivation';
import { decodeBase64Url, decodeJson, encodeBase64Url, encodeJson } from './encoding';
import { createCipher } from './primitives';

const FORMAT_VERSION = '1';

/** Identifies where a value belongs. A value opens only with the binding that it was sealed with. */
type Binding = readonly (string | number)[];

/** Converts between JSON-compatible values and `<format version>.<key name>.<base64url payload>`. */
export interface SealingKey {
  /** `f<epoch>` for a forum key, `a<id>` for an account key, `p<id><id>` for a pair key, `w` for a wrapping key. */
  name: string;
  seal: (binding: Binding, value: unknown) => Promise<string>;
  /** Rejects if `ciphertext` was altered, or was sealed with another key or binding. */
  open: (binding: Binding, ciphertext: string) => Promise<unknown>;
}

export async function deriveSealingKey(
  crypto: CryptoProvider,
  secret: string,
  purpose: KeyPurpose,
  name: string,
): Promise<SealingKey> {
  const cipher = await createCipher(crypto, decodeBase64Url(await deriveSubkey(crypto, secret, purpose)));
  const header = `${FORMAT_VERSION}.${name}.`;
  return {
    name,
    async seal(binding, value) {
      return header + encodeBase64Url(await cipher.encrypt(encodeJson(value), encodeJson([header, ...binding])));
    },
    async open(binding, ciphertext) {
      if (!ciphertext.startsWith(header)) throw new Error(`Ciphertext does not start with the header "${header}"`);
      const payload = decodeBase64Url(ciphertext.slice(header.length));
      return decodeJson(await cipher.decrypt(payload, encodeJson([header, ...binding])));
    },
  };
}

export function getKeyName(ciphertext: string): string {
  return ciphertext.split('.', 2)[1] ?? '';
}

/** Validates the format and size of sealed key material, which is all that the server can check. */
export function createCiphertextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^1\.[\w-]{1,101}\.[\w-]{38,}$/);
}

/** One sealed key or member card. */
export const sealedKeySchema = createCiphertextSchema(512);
