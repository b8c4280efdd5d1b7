import type { CryptoProvider } from '../platform';
import { decodeBase64Url, encodeBase64Url } from './encoding';
import { KEY_ID_LENGTH, listIdentities, type Identity, type Keyring } from './keyring';
import { deriveX25519 } from './primitives';
import { deriveSealingKey, type SealingKey } from './sealing-key';

/** Returns the same name for either order of the two public keys. */
export function getPairKeyName(firstPublicKey: string, secondPublicKey: string): string {
  const keyIds = [firstPublicKey, secondPublicKey].map((publicKey) => publicKey.slice(0, KEY_ID_LENGTH));
  return `p${keyIds.sort().join('')}`;
}

export async function derivePairKey(
  crypto: CryptoProvider,
  identity: Identity,
  peerPublicKey: string,
): Promise<SealingKey> {
  const secret = await deriveX25519(crypto, decodeBase64Url(identity.privateKey), decodeBase64Url(peerPublicKey));
  const name = getPairKeyName(identity.publicKey, peerPublicKey);
  return deriveSealingKey(crypto, encodeBase64Url(secret), 'pair-seal', name);
}

/** Derives the pair key called `keyName`. Rejects unless its other party is one of `trustedPublicKeys`. */
export async function derivePairKeyByName(
  crypto: CryptoProvider,
  keyring: Keyring,
  trustedPublicKeys: readonly string[],
  keyName: string,
): Promise<SealingKey> {
  for (const identity of listIdentities(keyring)) {
    const peerPublicKey = trustedPublicKeys.find((key) => getPairKeyName(identity.publicKey, key) === keyName);
    if (peerPublicKey) return derivePairKey(crypto, identity, peerPublicKey);
  }
  throw new Error('No trusted public key matches the name of the pair key');
}
