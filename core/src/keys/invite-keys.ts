import type { CryptoProvider } from '../platform';
import { deriveSubkey, stretchSecret } from './derivation';
import { encodedKeySchema } from './encoding';
import type { EpochId, ForumKey } from './forum-key';
import { deriveSealingKey } from './sealing-key';

export interface InviteKeys {
  /** Finds the invite on the server, which never receives the code. */
  lookupToken: string;
  wrapForumKey: (forumKey: ForumKey) => Promise<string>;
  /** Rejects unless `wrappedKey` was made with the same code for the same forum and epoch. */
  unwrapForumKey: (epochId: EpochId, wrappedKey: string) => Promise<ForumKey>;
}

/** `code` is normalized. The salt is constant because the code is all that a joiner knows. */
export async function deriveInviteKeys(crypto: CryptoProvider, code: string): Promise<InviteKeys> {
  const secret = await stretchSecret(crypto, code, 'invite');
  const wrappingKey = await deriveSealingKey(crypto, secret, 'invite-wrap', 'w');
  return {
    lookupToken: await deriveSubkey(crypto, secret, 'invite-lookup'),
    wrapForumKey: ({ forumId, epoch, key }) => wrappingKey.seal(['invite', forumId, epoch], key),
    async unwrapForumKey({ forumId, epoch }, wrappedKey) {
      const key = encodedKeySchema.parse(await wrappingKey.open(['invite', forumId, epoch], wrappedKey));
      return { forumId, epoch, key };
    },
  };
}
