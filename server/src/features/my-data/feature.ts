import type { Membership } from '@forum/core/features/accounts/routes';
import { accountDeleted } from '@forum/core/features/my-data/commands';
import { deleteAccountRoute } from '@forum/core/features/my-data/routes';
import { updateRow } from '@forum/core/sync/changes';
import { refuseUnless } from '@forum/core/sync/errors';
import { members } from '@forum/core/sync/system-tables';
import { sql } from 'kysely';
import { sendAccountNotice } from '../../accounts/account-notices';
import { ACCOUNT_CHANGED_MESSAGE } from '../../accounts/key-replacement';
import { findActiveMembership } from '../../accounts/memberships';
import { requirePassword } from '../../accounts/require-password';
import { defineRouteHandler } from '../../http/route-handler';
import { getInstant, type ServerContext } from '../../server-context';
import type { ServerFeature } from '../../server-feature';
import { endMembership } from '../membership/end-membership';

async function unlinkFormerMemberships({ db, engine }: ServerContext, userId: string): Promise<void> {
  const query = sql<Membership>`select forum_id, id as member_id from members where user_id = ${userId}`;
  for (const { forumId, memberId } of (await query.execute(db.kysely)).rows) {
    await engine.commit(forumId, async ({ read }) => {
      refuseUnless(!(await read.getRow(members, memberId))?.active, ACCOUNT_CHANGED_MESSAGE);
      return { changes: [updateRow(members, memberId, { userId: null })] };
    });
  }
}

/** The device rows stay, without their names, so that each device is still told to wipe itself. */
async function deleteUser({ db, clock, engine }: ServerContext, userId: string): Promise<void> {
  const devices = await db.kysely.transaction().execute(async (transaction) => {
    const revokedDevices = await transaction
      .updateTable('devices')
      .set({ name: '', revokedAt: getInstant(clock) })
      .where('userId', '=', userId)
      .returning('id')
      .execute();
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
    return revokedDevices;
  });
  for (const { id } of devices) await engine.disconnectDevice(id);
}

/** Each step can be repeated, so a retry completes an interrupted deletion. */
const deleteAccount = defineRouteHandler(deleteAccountRoute, async (context, { body, caller: { userId } }) => {
  const { currentLoginSecret, erasesContent } = body;
  const user = await requirePassword(context, userId, currentLoginSecret);
  const membership = await findActiveMembership(context.db, userId);
  if (membership) await endMembership(context, membership, { action: accountDeleted, erasesContent, handsOver: false });
  await unlinkFormerMemberships(context, userId);
  await deleteUser(context, userId);
  await sendAccountNotice(
    context,
    user,
    'Your Private Forum account was deleted',
    'Your account was deleted, and your devices were signed out.',
    'You can create a new account with this address at any time.',
  );
});

export const myDataFeature: ServerFeature = { routes: [deleteAccount] };
