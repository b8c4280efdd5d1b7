import { generateKey } from './derivation';
import { deriveForumSealingKey, sealKeyCopy, type ForumKey } from './forum-key';
import type { ForumTrust, KeyHolder } from './forum-trust';
import { deriveAccountSealingKey, listIdentities } from './keyring';
import { derivePairKey } from './pair-key';

interface MemberKeyMaterial {
  sealedCard: string;
  sealedKey: string;
}

export interface NextEpoch {
  epoch: number;
  sealedRoster: string;
  copies: { memberId: string; sealedKey: string }[];
}

async function sealOwnKeyCopy({ crypto, keyring, memberId }: KeyHolder, forumKey: ForumKey): Promise<string> {
  return sealKeyCopy(await deriveAccountSealingKey(crypto, keyring.current.accountKey), forumKey, memberId);
}

/** Returns what the server stores with a new membership: the member's card and their own copy of `forumKey`. */
export async function createMemberKeyMaterial(
  holder: KeyHolder,
  forumKey: ForumKey,
  vouchedBy: string | null = null,
): Promise<MemberKeyMaterial> {
  const sealingKey = await deriveForumSealingKey(holder.crypto, forumKey);
  return {
    sealedCard: await sealingKey.sealCard(holder.memberId, { publicKey: holder.keyring.current.publicKey, vouchedBy }),
    sealedKey: await sealOwnKeyCopy(holder, forumKey),
  };
}

/** Returns the key material of a new forum whose only member is `holder`. */
export async function createFirstEpoch(holder: KeyHolder): Promise<{ sealedRoster: string; sealedKey: string }> {
  const { crypto, forumId, memberId } = holder;
  const { publicKey } = holder.keyring.current;
  const forumKey = { forumId, epoch: 1, key: generateKey(crypto) };
  const sealingKey = await deriveForumSealingKey(crypto, forumKey);
  const roster = {
    earlierKeys: {},
    senderKey: publicKey,
    activeKeys: { [memberId]: publicKey },
    keyOwners: { [publicKey]: memberId },
  };
  return { sealedRoster: await sealingKey.sealRoster(roster), sealedKey: await sealOwnKeyCopy(holder, forumKey) };
}

function getTrustedPublicKey(trust: ForumTrust, memberId: string): string {
  const publicKey = trust.activeKeys[memberId];
  if (publicKey === undefined) throw new Error(`No trusted public key for member ${memberId}`);
  return publicKey;
}

/**
 * Makes a new forum key and hands it to `memberIds`. The copies come from the identity that the forum trusts, and the
 * roster names the holder's current one, so a member who has replaced their keys announces that by rotating. The
 * replaced identity can still open those copies, so such an epoch is rotated again before anything is sealed with it.
 */
export async function createNextEpoch(
  holder: KeyHolder,
  trust: ForumTrust,
  memberIds: readonly string[],
  epoch = trust.epoch + 1,
): Promise<NextEpoch> {
  const { crypto, keyring, forumId } = holder;
  const sender = listIdentities(keyring).find(({ publicKey }) => publicKey === trust.activeKeys[holder.memberId]);
  if (!sender) throw new Error(`The keyring has no identity that epoch ${trust.epoch} trusts`);

  const forumKey = { forumId, epoch, key: generateKey(crypto) };
  const activeKeys = { [holder.memberId]: keyring.current.publicKey };
  const copies = [{ memberId: holder.memberId, sealedKey: await sealOwnKeyCopy(holder, forumKey) }];
  for (const memberId of memberIds.filter((id) => id !== holder.memberId)) {
    const publicKey = getTrustedPublicKey(trust, memberId);
    const pairKey = await derivePairKey(crypto, sender, publicKey);
    activeKeys[memberId] = publicKey;
    copies.push({ memberId, sealedKey: await sealKeyCopy(pairKey, forumKey, memberId) });
  }

  const sealingKey = await deriveForumSealingKey(crypto, forumKey);
  const sealedRoster = await sealingKey.sealRoster({
    earlierKeys: trust.keysByEpoch,
    senderKey: sender.publicKey,
    activeKeys,
    keyOwners: { ...trust.keyOwners, [keyring.current.publicKey]: holder.memberId },
  });
  return { epoch, sealedRoster, copies };
}
