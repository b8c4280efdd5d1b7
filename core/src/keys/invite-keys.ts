import type { CryptoProvider } from '../platform';
import { deriveSubkey, stretchSecret } from './derivation';
import { encodedKeySchema } from './encoding';
import type { EpochId, ForumKey } from './forum-key';
import { deriveSealingKey } from './sealing-key';

/** Who issued a vouch, and for whom. */
export interface VouchParties {
  memberId: string;
  vouchedBy: string;
}

export interface InviteKeys {
  /** Finds the invite on the server, which never receives the code. */
  lookupToken: string;
  wrapForumKey: (forumKey: ForumKey, vouch?: VouchParties) => Promise<string>;
  /** Rejects unless `wrappedKey` was made with the same code for the same forum, epoch and `vouch`. */
  unwrapForumKey: (epochId: EpochId, wrappedKey: string, vouch?: VouchParties) => Promise<ForumKey>;
}

function getBinding({ forumId, epoch }: EpochId, vouch: VouchParties | undefined): (string | number)[] {
  return vouch ? ['vouch', forumId, epoch, vouch.memberId, vouch.vouchedBy] : ['invite', forumId, epoch];
}

/** `code` is normalized. The salt is constant because the code is all that a joiner knows. */
export async function deriveInviteKeys(crypto: CryptoProvider, code: string): Promise<InviteKeys> {
  const secret = await stretchSecret(crypto, code, 'invite');
  const wrappingKey = await deriveSealingKey(crypto, secret, 'invite-wrap', 'w');
  return {
    lookupToken: await deriveSubkey(crypto, secret, 'invite-lookup'),
    wrapForumKey: (forumKey, vouch) => wrappingKey.seal(getBinding(forumKey, vouch), forumKey.key),
    async unwrapForumKey({ forumId, epoch }, wrappedKey, vouch) {
      const key = encodedKeySchema.parse(await wrappingKey.open(getBinding({ forumId, epoch }, vouch), wrappedKey));
      return { forumId, epoch, key };
    },
  };
}
