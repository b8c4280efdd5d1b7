import { requireKeyring } from '@forum/core/client/session-guards';
import { deriveForumSealingKey, openKeyCopy } from '@forum/core/keys/forum-key';
import { deriveAccountSealingKey, listIdentities, type Identity } from '@forum/core/keys/keyring';
import { derivePairKey } from '@forum/core/keys/pair-key';
import { nodeCrypto } from '../../../dev/node-platform';
import type { TestServer } from '../../support/server';
import { getSealer } from './members';

export async function copyIdentities({ client }): Promise<Identity[]> {
  return listIdentities((await requireKeyring(client.session)).keyring);
}

async function keepFulfilled<Value>(promises: Promise<Value>[]): Promise<Value[]> {
  return (await Promise.allSettled(promises)).flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
}

/** Tries a database value with the account key of `reader`, the forum key, and a pair key with each of `members`. */
export async function openWithAllKeys(reader, members, { tableName, row, columnName }) {
  const [identity] = await copyIdentities(reader);
  const allIdentities = (await Promise.all(members.map(copyIdentities))).flat();
  const keys = await Promise.all([
    deriveAccountSealingKey(nodeCrypto, identity.accountKey),
    deriveForumSealingKey(nodeCrypto, getSealer(reader).getCurrentForumKey()),
    ...allIdentities.map(({ publicKey }) => derivePairKey(nodeCrypto, identity, publicKey)),
  ]);
  const binding = ['value', row.forumId, tableName, row.id, columnName];
  return keepFulfilled(keys.map((key) => key.open(binding, row[columnName])));
}

/**
 * Returns the texts of `writeSharedText` that `identities` open given the whole database and everyone's `publicKeys`.
 * Unlike a device, it tries every derivable key on every member's key copies, and verifies nothing.
 */
export async function decryptSharedTexts(
  { db }: TestServer,
  forumId: string,
  identities: Identity[],
  publicKeys: string[],
) {
  const selectRows = (tableName) =>
    db.kysely.selectFrom(tableName).selectAll().where('forumId', '=', forumId).orderBy('sequence').execute();
  const copies = await selectRows('forumKeyCopies');
  const copyKeys = await Promise.all(
    identities.flatMap((identity) => [
      deriveAccountSealingKey(nodeCrypto, identity.accountKey),
      ...publicKeys.map((publicKey) => derivePairKey(nodeCrypto, identity, publicKey)),
    ]),
  );
  const openedCopies = await keepFulfilled(
    copyKeys.flatMap((key) => copies.map((row) => openKeyCopy(key, forumId, row))),
  );

  const keysByEpoch = new Map(openedCopies.map(({ epoch, key }) => [epoch, key]));
  const forumKeys = [];
  for (const { epoch, sealedRoster } of (await selectRows('forumRosters')).reverse()) {
    if (!keysByEpoch.has(epoch)) continue;
    const forumKey = await deriveForumSealingKey(nodeCrypto, { forumId, epoch, key: keysByEpoch.get(epoch) });
    const { earlierKeys } = await forumKey.openRoster(sealedRoster).catch(() => ({ earlierKeys: {} }));
    for (const [earlierEpoch, key] of Object.entries(earlierKeys)) keysByEpoch.set(Number(earlierEpoch), key);
    forumKeys.push(forumKey);
  }

  return keepFulfilled(
    (await selectRows('exerciseTemplates')).flatMap(({ id, title }) =>
      forumKeys.map((key) => key.open(['value', forumId, 'exercise_templates', id, 'title'], title)),
    ),
  );
}
