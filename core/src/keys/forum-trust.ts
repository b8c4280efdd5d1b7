import { maxBy } from 'es-toolkit/array';
import type { CryptoProvider, Platform } from '../platform';
import { deriveForumSealingKey, openKeyCopy, type ForumKey, type Roster } from './forum-key';
import { deriveAccountSealingKey, type Keyring } from './keyring';
import { derivePairKeyByName } from './pair-key';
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

/** What a device has verified. It is pinned: later rows can extend it and cannot replace it. */
export interface ForumTrust extends Pick<Roster, 'activeKeys' | 'keyOwners'> {
  /** The newest verified epoch, or 0. */
  epoch: number;
  keysByEpoch: Record<number, string>;
}

export const EMPTY_TRUST: ForumTrust = { epoch: 0, keysByEpoch: {}, activeKeys: {}, keyOwners: {} };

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
  return { epoch: forumKey.epoch, keysByEpoch, activeKeys: roster.activeKeys, keyOwners: roster.keyOwners };
}

/**
 * Authenticates the key of a later epoch. Trust starts from a copy under the holder's own account key, which only they
 * can have made. From there, each epoch must be handed over by someone who was a member in the one before.
 */
async function openNextForumKey(holder: KeyHolder, rows: KeyRows, trust: ForumTrust): Promise<ForumKey | undefined> {
  const { crypto, keyring, forumId } = holder;
  const laterCopies = rows.copies.filter(({ epoch, memberId }) => epoch > trust.epoch && memberId === holder.memberId);
  if (laterCopies.length === 0) return undefined;

  const accountKey = await deriveAccountSealingKey(crypto, keyring.current.accountKey);
  const ownCopies = laterCopies.filter(({ sealedKey }) => getKeyName(sealedKey) === accountKey.name);
  const newestOwnCopy = maxBy(ownCopies, ({ epoch }) => epoch);
  if (newestOwnCopy) return openKeyCopy(accountKey, forumId, newestOwnCopy);

  const copy = laterCopies.find(({ epoch }) => epoch === trust.epoch + 1);
  if (!copy) return undefined;
  const senderKeys = Object.values(trust.activeKeys);
  return openKeyCopy(await derivePairKeyByName(crypto, keyring, senderKeys, getKeyName(copy.sealedKey)), forumId, copy);
}

async function acceptCard(holder: KeyHolder, trust: ForumTrust, row: KeyRows['cards'][number]): Promise<ForumTrust> {
  const forumKey = await deriveForumSealingKey(holder.crypto, getForumKey(trust, holder.forumId, trust.epoch));
  const { publicKey, vouchedBy } = await forumKey.openCard(row.memberId, row.sealedCard);
  if (row.memberId in trust.activeKeys) {
    if (publicKey in trust.keyOwners) return trust;
    if (vouchedBy === null) throw new Error('A member card without vouchedBy cannot replace a pinned public key');
  }
  return {
    ...trust,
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
