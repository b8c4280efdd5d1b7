import type { CryptoProvider } from '../platform';
import { idSchema } from '../sync/column-types';
import * as z from '../zod';
import { encodedKeySchema } from './encoding';
import { deriveSealingKey, type SealingKey } from './sealing-key';

// The sealed formats of a forum's key material: rosters, member cards and key copies.

export interface EpochId {
  forumId: string;
  epoch: number;
}

export interface ForumKey extends EpochId {
  key: string;
}

const rosterSchema = z.object({
  /** The key of each earlier epoch that the sender holds, by epoch. */
  earlierKeys: z.record(z.string().regex(/^[1-9]\d*$/), encodedKeySchema),
  /** The public key that handed this epoch's key over. Its private half opens every copy under a pair key. */
  senderKey: encodedKeySchema,
  /** The public key of each member at the start of the epoch, by member id. */
  activeKeys: z.record(idSchema, encodedKeySchema),
  /** The member id of every public key trusted so far, so that older direct messages stay readable. */
  keyOwners: z.record(encodedKeySchema, idSchema),
});

const memberCardSchema = z.object({
  publicKey: encodedKeySchema,
  /** The member who vouched, if the card replaces an active member's public key. */
  vouchedBy: idSchema.nullable(),
});

export type Roster = z.output<typeof rosterSchema>;
type MemberCard = z.output<typeof memberCardSchema>;

export interface ForumSealingKey extends SealingKey {
  sealRoster: (roster: Roster) => Promise<string>;
  openRoster: (sealedRoster: string) => Promise<Roster>;
  sealCard: (memberId: string, card: MemberCard) => Promise<string>;
  openCard: (memberId: string, sealedCard: string) => Promise<MemberCard>;
}

export async function deriveForumSealingKey(crypto: CryptoProvider, forumKey: ForumKey): Promise<ForumSealingKey> {
  const { forumId, epoch } = forumKey;
  const key = await deriveSealingKey(crypto, forumKey.key, 'forum-seal', `f${epoch}`);
  return {
    ...key,
    sealRoster: (roster) => key.seal(['roster', forumId], roster),
    openRoster: async (sealedRoster) => rosterSchema.parse(await key.open(['roster', forumId], sealedRoster)),
    sealCard: (memberId, card) => key.seal(['card', forumId, memberId], card),
    openCard: async (memberId, sealedCard) =>
      memberCardSchema.parse(await key.open(['card', forumId, memberId], sealedCard)),
  };
}

/** Seals the copy of `forumKey` for `memberId`, under their account key or under a pair key shared with them. */
export function sealKeyCopy(sealingKey: SealingKey, forumKey: ForumKey, memberId: string): Promise<string> {
  return sealingKey.seal(['key-copy', forumKey.forumId, forumKey.epoch, memberId], forumKey.key);
}

export async function openKeyCopy(
  sealingKey: SealingKey,
  forumId: string,
  { epoch, memberId, sealedKey }: { epoch: number; memberId: string; sealedKey: string },
): Promise<ForumKey> {
  const key = encodedKeySchema.parse(await sealingKey.open(['key-copy', forumId, epoch, memberId], sealedKey));
  return { forumId, epoch, key };
}
