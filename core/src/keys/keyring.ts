import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { CryptoProvider } from '../platform';
import * as z from '../zod';
import { deriveSubkey, generateKey } from './derivation';
import { decodeBase64Url, encodeBase64Url, encodedKeySchema } from './encoding';
import { deriveX25519PublicKey } from './primitives';
import { deriveSealingKey, getKeyName, type SealingKey } from './sealing-key';

/** The base64url characters that identify a key inside a key name: 96 bits. */
export const KEY_ID_LENGTH = 16;

const KEYRING_BINDING = ['keyring'];

const identitySchema = z.object({
  accountKey: encodedKeySchema,
  privateKey: encodedKeySchema,
  publicKey: encodedKeySchema,
});

const keyringSchema = z.object({
  current: identitySchema,
  /** Replaced identities. They open older private rows and direct messages. */
  retired: z.array(identitySchema),
});

/** One generation of a person's keys: an account key and an X25519 pair. */
export type Identity = z.output<typeof identitySchema>;
export type Keyring = z.output<typeof keyringSchema>;

export async function generateKeyring(crypto: CryptoProvider): Promise<Keyring> {
  const privateKey = generateKey(crypto);
  const publicKey = encodeBase64Url(await deriveX25519PublicKey(crypto, decodeBase64Url(privateKey)));
  return { current: { accountKey: generateKey(crypto), privateKey, publicKey }, retired: [] };
}

export function listIdentities(keyring: Keyring): Identity[] {
  return [keyring.current, ...keyring.retired];
}

/** Returns `keyring` with the identities of `formerKeyring` among its retired ones. */
export function mergeKeyrings({ current, retired }: Keyring, formerKeyring: Keyring): Keyring {
  return { current, retired: uniqBy([...retired, ...listIdentities(formerKeyring)], ({ publicKey }) => publicKey) };
}

export async function deriveAccountSealingKey(crypto: CryptoProvider, accountKey: string): Promise<SealingKey> {
  const keyId = (await deriveSubkey(crypto, accountKey, 'account-key-id')).slice(0, KEY_ID_LENGTH);
  return deriveSealingKey(crypto, accountKey, 'account-seal', `a${keyId}`);
}

/** Returns the value that proves possession of `accountKey` to the server without revealing the key. */
export function deriveKeyVerifier(crypto: CryptoProvider, accountKey: string): Promise<string> {
  return deriveSubkey(crypto, accountKey, 'account-verifier');
}

export async function sealKeyring(crypto: CryptoProvider, keyring: Keyring): Promise<string> {
  const key = await deriveAccountSealingKey(crypto, keyring.current.accountKey);
  return key.seal(KEYRING_BINDING, keyring);
}

export async function openKeyring(crypto: CryptoProvider, accountKey: string, sealedKeyring: string): Promise<Keyring> {
  const key = await deriveAccountSealingKey(crypto, accountKey);
  return keyringSchema.parse(await key.open(KEYRING_BINDING, sealedKeyring));
}

/** `false` once the account's keys have been replaced elsewhere. */
export async function isCurrentAccountKey(
  crypto: CryptoProvider,
  accountKey: string,
  sealedKeyring: string,
): Promise<boolean> {
  return getKeyName(sealedKeyring) === (await deriveAccountSealingKey(crypto, accountKey)).name;
}
