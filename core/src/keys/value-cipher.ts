import type { KeyScope } from '../sync/sealed';
import type { SealedLocation, Sealer } from '../sync/sealer';
import { deriveForumSealingKey } from './forum-key';
import { getForumKey, type ForumTrust, type KeyHolder } from './forum-trust';
import { deriveAccountSealingKey } from './keyring';
import { derivePairKeyByName, getPairKeyName } from './pair-key';
import { getKeyName, type SealingKey } from './sealing-key';

export type ValueCipher = Pick<Sealer, 'sealValue' | 'openValue'>;

/**
 * A former member's last key is used too. Only the server refuses a queued command, so a message to someone who has
 * just left must still be sealed and sent, or it would block the outbox.
 */
function getRecipientKey({ activeKeys, keyOwners }: ForumTrust, memberId: string): string {
  const formerKeys = Object.keys(keyOwners).filter((publicKey) => keyOwners[publicKey] === memberId);
  const publicKey = activeKeys[memberId] ?? formerKeys.pop();
  if (publicKey === undefined) throw new Error(`No trusted public key for recipient ${memberId}`);
  return publicKey;
}

/** Seals and opens column values with the keys that `trust` makes available. Each key is imported once. */
export async function createValueCipher(holder: KeyHolder, trust: ForumTrust): Promise<ValueCipher> {
  const { crypto, keyring, forumId } = holder;
  const accountKey = await deriveAccountSealingKey(crypto, keyring.current.accountKey);
  const retiredKeys = await Promise.all(
    keyring.retired.map((identity) => deriveAccountSealingKey(crypto, identity.accountKey)),
  );
  const keysByName = new Map([accountKey, ...retiredKeys].map((key) => [key.name, Promise.resolve(key)]));

  function deriveKey(name: string): Promise<SealingKey> {
    if (name.startsWith('f')) return deriveForumSealingKey(crypto, getForumKey(trust, forumId, Number(name.slice(1))));
    if (name.startsWith('p')) return derivePairKeyByName(crypto, keyring, Object.keys(trust.keyOwners), name);
    throw new Error('The account key named by the ciphertext is not in the keyring');
  }

  function getKey(name: string): Promise<SealingKey> {
    const key = keysByName.get(name) ?? deriveKey(name);
    keysByName.set(name, key);
    return key;
  }

  function getCurrentKeyName(scope: KeyScope): string {
    if (scope === 'forum') return `f${trust.epoch}`;
    if (scope === 'account') return accountKey.name;
    return getPairKeyName(keyring.current.publicKey, getRecipientKey(trust, scope.pairWith));
  }

  function getBinding({ tableName, rowId, columnName }: SealedLocation): string[] {
    return ['value', forumId, tableName, rowId, columnName];
  }

  return {
    sealValue: async (location, scope, value) =>
      (await getKey(getCurrentKeyName(scope))).seal(getBinding(location), value),
    openValue: async (location, ciphertext) =>
      (await getKey(getKeyName(ciphertext))).open(getBinding(location), ciphertext),
  };
}
