import { maxBy } from 'es-toolkit/array/maxBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import type { CryptoProvider, Platform } from '../platform';
import { deriveForumSealingKey, openKeyCopy, type ForumKey, type Roster } from './forum-key';
import { canOpenRoster, hasOwnEpochAfter, openRoster, type KeyRows } from './key-rows';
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
  /** Whether the roster of `epoch` omits one of the earlier keys, so that a new member could not read all history. */
  hasUnsharedKeys: boolean;
  /** Every public key whose private half leads to the key of `epoch`. */
  readerKeys: string[];
  vouches: Vouch[];
}

export const EMPTY_TRUST: ForumTrust = {
  epoch: 0,
  keysByEpoch: {},
  hasUnsharedKeys: false,
  activeKeys: {},
  keyOwners: {},
  readerKeys: [],
  vouches: [],
};

/** Moves to the epoch of the authenticated `forumKey`, and adopts each earlier key that opens its epoch's roster. */
async function enterEpoch(
  crypto: CryptoProvider,
  rows: KeyRows,
  trust: ForumTrust,
  forumKey: ForumKey,
): Promise<ForumTrust> {
  // The roster supersedes the cards of earlier epochs, which a removed member could have made since.
  const { earlierKeys, senderKey, activeKeys, keyOwners } = await openRoster(crypto, rows, forumKey);
  const sharedKeys = { [forumKey.epoch]: forumKey.key };
  for (const [epochText, key] of Object.entries(earlierKeys)) {
    const epoch = Number(epochText);
    if (epoch >= forumKey.epoch) continue;
    const isValid =
      trust.keysByEpoch[epoch] === key || (await canOpenRoster(crypto, rows, { ...forumKey, epoch, key }));
    if (isValid) sharedKeys[epoch] = key;
  }
  return {
    ...trust,
    epoch: forumKey.epoch,
    keysByEpoch: { ...sharedKeys, ...trust.keysByEpoch },
    hasUnsharedKeys: Object.keys(trust.keysByEpoch).some((epoch) => !(epoch in sharedKeys)),
    activeKeys,
    keyOwners,
    readerKeys: uniq([senderKey, ...Object.values(activeKeys)]),
  };
}

/** A sender may drop former members and replace their own public key, and may change nothing else. */
function assertRosterKeepsPinnedKeys(trust: ForumTrust, roster: Roster, senderKey: string): void {
  const keepsPinnedKeys = Object.entries(roster.activeKeys).every(([memberId, publicKey]) => {
    const pinnedKey = trust.activeKeys[memberId];
    return pinnedKey === publicKey || pinnedKey === senderKey;
  });
  if (roster.senderKey !== senderKey) throw new Error('The senderKey of the roster did not seal the key copy');
  if (!keepsPinnedKeys) throw new Error('The roster names a public key that is neither pinned nor its sender’s');
}

/** A dropped member who is active again has rejoined, and so has a card in `epoch` or later. */
function assertRosterKeepsMembers(trust: ForumTrust, roster: Roster, rows: KeyRows, epoch: number): void {
  const dropsActiveMember = rows.activeMemberIds.some(
    (memberId) =>
      memberId in trust.activeKeys &&
      !(memberId in roster.activeKeys) &&
      !rows.cards.some((card) => card.memberId === memberId && card.epoch >= epoch),
  );
  if (dropsActiveMember) throw new Error('The roster omits an active member');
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

/** Rejects unless an active member of `trust` sealed `copy`, and its epoch's roster is consistent with `trust`. */
async function openHandedKey(
  { crypto, keyring, forumId }: KeyHolder,
  rows: KeyRows,
  trust: ForumTrust,
  copy: KeyRows['copies'][number],
): Promise<ForumKey> {
  // Retired identities are left out: whoever stole one can derive its pair key with any member.
  const senderKey = Object.values(trust.activeKeys).find(
    (publicKey) => getPairKeyName(keyring.current.publicKey, publicKey) === getKeyName(copy.sealedKey),
  );
  if (senderKey === undefined) throw new Error(`No active public key sealed the key copy of epoch ${copy.epoch}`);
  const forumKey = await openKeyCopy(await derivePairKey(crypto, keyring.current, senderKey), forumId, copy);
  const roster = await openRoster(crypto, rows, forumKey);
  assertRosterKeepsPinnedKeys(trust, roster, senderKey);
  assertRosterKeepsMembers(trust, roster, rows, copy.epoch);
  return forumKey;
}

/**
 * Authenticates the key of a later epoch. Trust starts from a copy under the holder's own account key, which only they
 * can have made. From there, each epoch must be handed over by a member of the last one that was not rejected.
 */
async function openNextForumKey(
  holder: KeyHolder,
  rows: KeyRows,
  trust: ForumTrust,
  logError: Platform['logError'],
): Promise<ForumKey | undefined> {
  const { crypto, keyring, forumId } = holder;
  const laterCopies = rows.copies.filter(({ epoch, memberId }) => epoch > trust.epoch && memberId === holder.memberId);
  if (laterCopies.length === 0) return undefined;

  const ownCopy = await findNewestOwnCopy(holder, laterCopies);
  if (ownCopy) return openKeyCopy(await deriveAccountSealingKey(crypto, keyring.current.accountKey), forumId, ownCopy);
  if (hasOwnEpochAfter(rows, holder.memberId, trust.epoch)) return undefined;

  for (const copy of sortBy(laterCopies, ['epoch'])) {
    try {
      return await openHandedKey(holder, rows, trust, copy);
    } catch (error) {
      logError('Rejected a forum key epoch', error);
    }
  }
  return undefined;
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
    const forumKey = await openNextForumKey(holder, rows, trust, logError);
    if (!forumKey) return trust;
    return await extendTrust(holder, await enterEpoch(holder.crypto, rows, trust, forumKey), rows, logError);
  } catch (error) {
    logError('Rejected a forum key epoch', error);
    return trust;
  }
}
