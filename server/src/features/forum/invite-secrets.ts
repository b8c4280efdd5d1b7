import { sql, type Kysely } from 'kysely';
import type { Tables } from '../../db/database';
import { getInstant, type ServerServices } from '../../server-context';
import type { ServerSecret } from '../../server-secret';

// A code has only 40 bits. Both values derived from it are stored under the server's secret, so that a copy of the
// database offers nothing to test guesses against.

declare module '../../db/database' {
  interface Tables {
    inviteSecrets: { lookupHash: string; forumId: string; inviteId: string; encryptedKey: string };
  }
}

export interface InviteSecret {
  forumId: string;
  inviteId: string;
  wrappedKey: string;
}

export async function insertInviteSecret(
  transaction: Kysely<Tables>,
  secret: ServerSecret,
  { forumId, inviteId, wrappedKey, lookupToken }: InviteSecret & { lookupToken: string },
): Promise<void> {
  const lookupHash = secret.computeHash('invite-lookup', lookupToken);
  const encryptedKey = await secret.encrypt(['invite-key', forumId, inviteId], wrappedKey);
  await transaction.insertInto('inviteSecrets').values({ lookupHash, forumId, inviteId, encryptedKey }).execute();
}

export async function findInviteSecret(
  { db, secret }: ServerServices,
  lookupToken: string,
): Promise<InviteSecret | null> {
  const row = await db.kysely
    .selectFrom('inviteSecrets')
    .selectAll()
    .where('lookupHash', '=', secret.computeHash('invite-lookup', lookupToken))
    .executeTakeFirst();
  if (!row) return null;
  const { forumId, inviteId, encryptedKey } = row;
  const wrappedKey = String(await secret.decrypt(['invite-key', forumId, inviteId], encryptedKey));
  return { forumId, inviteId, wrappedKey };
}

export async function deleteInviteSecret(
  transaction: Kysely<Tables>,
  forumId: string,
  inviteId: string,
): Promise<void> {
  await transaction
    .deleteFrom('inviteSecrets')
    .where('forumId', '=', forumId)
    .where('inviteId', '=', inviteId)
    .execute();
}

export async function deleteForumInviteSecrets(transaction: Kysely<Tables>, forumId: string): Promise<void> {
  await transaction.deleteFrom('inviteSecrets').where('forumId', '=', forumId).execute();
}

export async function deleteExpiredInviteSecrets({ db, clock }: ServerServices): Promise<void> {
  await sql`
    delete from invite_secrets using invites
    where invites.forum_id = invite_secrets.forum_id
      and invites.id = invite_secrets.invite_id
      and invites.expires_at <= ${getInstant(clock)}`.execute(db.kysely);
}
