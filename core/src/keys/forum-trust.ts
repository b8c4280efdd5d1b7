import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import type { CryptoProvider, Platform } from '../platform';
import { deriveForumSealingKey, openKeyCopy, type ForumKey, type Roster } from './forum-key';
import { deriveAccountSealingKey, type Keyring } from './keyring';
import { derivePairKey, getPairKeyName } from './pair-key';
import { getKeyName } from './sealing-key';

/** The member whose keys are in use. */
export interface KeyHolder {
  crypto: CryptoProvider;
  keyring: Keyring;
  forumId: string;
  memberId: string;
}

/** Key material as the server sent it, in creation order. None of it is trusted yet. */
export interface KeyRows {
  rosters: readonly { epoch: number; sealedRoster: string }[];
  /** The holder's own copies. */
  copies: readonly { epoch: number; memberId: string; sealedKey: string }[];
  cards: readonly { epoch: number; memberId: string; sealedCard: string }[];
}

/** A replacement of an active member's public key, as stated by their card. */
export interface Vouch {
  memberId: string;
  vouchedBy: string;
  epoch: number;
}

/** What a device has verified. It is pinned: later rows can extend it and cannot replace it. */
export interface ForumTrust extends Pick<Roster, 'activeKeys' | 'keyOwners'> {
  /** The newest verified epoch, or 0. */
  epoch: number;
  keysByEpoch: Record<number, string>;
  /** Every public key whose private half leads to the key of `epoch`. */
  readerKeys: string[];
  vouches: Vouch[];
}

export const EMPTY_TRUST: ForumTrust = {
  epoch: 0,
  keysByEpoch: {},
  activeKeys: {},
  keyOwners: {},
  readerKeys: [],
  vouches: [],
};

async function openRoster(crypto: CryptoProvider, rows: KeyRows, forumKey: ForumKey): Promise<Roster> {
  const row = rows.rosters.find(({ epoch }) => epoch === forumKey.epoch);
  if (!row) throw new Error(`The roster of epoch ${forumKey.epoch} is missing`);
  return (await deriveForumSealingKey(crypto, forumKey)).openRoster(row.sealedRoster);
}

/** Moves to the epoch of the authenticated `forumKey`, and recovers the keys of any epochs in between. */
async function enterEpoch(
  crypto: CryptoProvider,
  rows: KeyRows,
  trust: ForumTrust,
  forumKey: ForumKey,
): Promise<ForumTrust> {
  const roster = await openRoster(crypto, rows, forumKey);
  const keysByEpoch = { ...trust.keysByEpoch, [forumKey.epoch]: forumKey.key };
  let key = roster.previousKey;
  for (let epoch = forumKey.epoch - 1; epoch > trust.epoch && key !== null; epoch -= 1) {
    keysByEpoch[epoch] = key;
    key = (await openRoster(crypto, rows, { ...forumKey, epoch, key })).previousKey;
  }
  // The roster supersedes the cards of earlier epochs, which a removed member could have made since.
  const { senderKey, activeKeys, keyOwners } = roster;
  const readerKeys = uniq([senderKey, ...Object.values(activeKeys)]);
  return { ...trust, epoch: forumKey.epoch, keysByEpoch, activeKeys, keyOwners, readerKeys };
}

/** A sender may drop members and replace their own public key, and may change nothing else. */
function assertRosterKeepsPinnedKeys(trust: ForumTrust, roster: Roster, senderKey: string): void {
  const keepsPinnedKeys = Object.entries(roster.activeKeys).every(([memberId, publicKey]) => {
    const pinnedKey = trust.activeKeys[memberId];
    return pinnedKey === publicKey || pinnedKey === senderKey;
  });
  if (roster.senderKey !== senderKey) throw new Error('The senderKey of the roster did not seal the key copy');
  if (!keepsPinnedKeys) throw new Error('The roster names a public key that is neither pinned nor its sender’s');
}

/** Returns the copy from the holder's latest join, vouch or rotation. */
export async function findNewestOwnCopy(
  holder: KeyHolder,
  copies: KeyRows['copies'],
): Promise<KeyRows['copies'][number] | undefined> {
  const { name } = await deriveAccountSealingKey(holder.crypto, holder.keyring.current.accountKey);
  const ownCopies = copies.filter(
    ({ memberId, sealedKey }) => memberId === holder.memberId && getKeyName(sealedKey) === name,
  );
  return maxBy(ownCopies, ({ epoch }) => epoch);
}

/**
 * Authenticates the key of a later epoch. Trust starts from a copy under the holder's own account key, which only they
 * can have made. From there, each epoch must be handed over by someone who was a member in the one before.
 */
async function openNextForumKey(holder: KeyHolder, rows: KeyRows, trust: ForumTrust): Promise<ForumKey | undefined> {
  const { crypto, keyring, forumId } = holder;
  const laterCopies = rows.copies.filter(({ epoch, memberId }) => epoch > trust.epoch && memberId === holder.memberId);
  if (laterCopies.length === 0) return undefined;

  const ownCopy = await findNewestOwnCopy(holder, laterCopies);
  if (ownCopy) return openKeyCopy(await deriveAccountSealingKey(crypto, keyring.current.accountKey), forumId, ownCopy);

  const copy = laterCopies.find(({ epoch }) => epoch === trust.epoch + 1);
  // A copy under another account key was made by the keyring that is about to replace this one.
  if (!copy || getKeyName(copy.sealedKey).startsWith('a')) return undefined;

  // Retired identities are left out: whoever stole one can derive its pair key with any member.
  const senderKey = Object.values(trust.activeKeys).find(
    (publicKey) => getPairKeyName(keyring.current.publicKey, publicKey) === getKeyName(copy.sealedKey),
  );
  if (senderKey === undefined) throw new Error(`No active public key sealed the key copy of epoch ${copy.epoch}`);
  const forumKey = await openKeyCopy(await derivePairKey(crypto, keyring.current, senderKey), forumId, copy);
  assertRosterKeepsPinnedKeys(trust, await openRoster(crypto, rows, forumKey), senderKey);
  return forumKey;
}

async function acceptCard(holder: KeyHolder, trust: ForumTrust, row: KeyRows['cards'][number]): Promise<ForumTrust> {
  const forumKey = await deriveForumSealingKey(holder.crypto, getForumKey(trust, holder.forumId, trust.epoch));
  const { publicKey, vouchedBy } = await forumKey.openCard(row.memberId, row.sealedCard);
  const vouches = [...trust.vouches];
  if (row.memberId in trust.activeKeys) {
    if (publicKey in trust.keyOwners) return trust;
    if (vouchedBy === null) throw new Error('A member card without vouchedBy cannot replace a pinned public key');
    vouches.push({ memberId: row.memberId, vouchedBy, epoch: trust.epoch });
  }
  return {
    ...trust,
    vouches,
    readerKeys: [...trust.readerKeys, publicKey],
    activeKeys: { ...trust.activeKeys, [row.memberId]: publicKey },
    keyOwners: { ...trust.keyOwners, [publicKey]: row.memberId },
  };
}

export function getForumKey(trust: ForumTrust, forumId: string, epoch: number): ForumKey {
  const key = trust.keysByEpoch[epoch];
  if (key === undefined) throw new Error(`The forum key of epoch ${epoch} is not available`);
  return { forumId, epoch, key };
}

/** Extends `pinned` with what `rows` prove, and returns it unchanged if that is nothing. Other rows are logged. */
export async function extendTrust(
  holder: KeyHolder,
  pinned: ForumTrust,
  rows: KeyRows,
  logError: Platform['logError'],
): Promise<ForumTrust> {
  let trust = pinned;
  for (const card of rows.cards.filter(({ epoch }) => epoch === pinned.epoch)) {
    try {
      trust = await acceptCard(holder, trust, card);
    } catch (error) {
      logError('Rejected a member card', error);
    }
  }
  try {
    const forumKey = await openNextForumKey(holder, rows, trust);
    if (!forumKey) return trust;
    return await extendTrust(holder, await enterEpoch(holder.crypto, rows, trust, forumKey), rows, logError);
  } catch (error) {
    logError('Rejected a forum key epoch', error);
    return trust;
  }
}
