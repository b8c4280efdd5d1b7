import type { CryptoProvider } from '../platform';
import { deriveForumSealingKey, type ForumKey, type Roster } from './forum-key';

/** Key material as the server sent it, in creation order. None of it is trusted yet. */
export interface KeyRows {
  rosters: readonly { epoch: number; createdBy: string; sealedRoster: string }[];
  /** The holder's own copies. */
  copies: readonly { epoch: number; memberId: string; sealedKey: string }[];
  cards: readonly { epoch: number; memberId: string; sealedCard: string }[];
  activeMemberIds: readonly string[];
}

export async function openRoster(crypto: CryptoProvider, rows: KeyRows, forumKey: ForumKey): Promise<Roster> {
  const row = rows.rosters.find(({ epoch }) => epoch === forumKey.epoch);
  if (!row) throw new Error(`The roster of epoch ${forumKey.epoch} is missing`);
  return (await deriveForumSealingKey(crypto, forumKey)).openRoster(row.sealedRoster);
}

export function canOpenRoster(crypto: CryptoProvider, rows: KeyRows, forumKey: ForumKey): Promise<boolean> {
  return openRoster(crypto, rows, forumKey).then(
    () => true,
    () => false,
  );
}

/** A member's own epoch that their device cannot open was made by the keyring that is about to replace the device's. */
export function hasOwnEpochAfter(rows: KeyRows, memberId: string, verifiedEpoch: number): boolean {
  return rows.rosters.some(({ epoch, createdBy }) => epoch > verifiedEpoch && createdBy === memberId);
}

/**
 * Whether `memberId` may start an epoch from `verifiedEpoch` although later ones exist. A card in a later epoch may
 * replace a lost public key, which must not be handed the new forum key.
 */
export function canSkipEpochsAfter(rows: KeyRows, memberId: string, verifiedEpoch: number): boolean {
  const hasLaterCard = rows.cards.some(({ epoch }) => epoch > verifiedEpoch);
  return verifiedEpoch > 0 && !hasLaterCard && !hasOwnEpochAfter(rows, memberId, verifiedEpoch);
}
