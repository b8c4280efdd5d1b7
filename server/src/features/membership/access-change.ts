import type { Membership } from '@forum/core/features/accounts/routes';
import type { CommandContext, ServerAction } from '@forum/core/sync/command';
import { refuseUnless } from '@forum/core/sync/errors';
import { forums, members } from '@forum/core/sync/system-tables';
import type { ServerContext } from '../../server-context';
import type { CommitPlan, ServerCommitPlan } from '../../sync/engine-types';
import { deleteForumInviteSecrets } from '../forum/invite-secrets';

/**
 * Commits, on behalf of an active member, a change after which open invites must stop working. `createPlan` revokes
 * their rows, and this function erases their wrapped keys.
 */
export async function commitAccessChange(
  { engine }: ServerContext,
  { forumId, memberId }: Membership,
  audit: { action: ServerAction; targetId?: string },
  createPlan: (context: CommandContext) => Promise<CommitPlan>,
): Promise<void> {
  await engine.commit(forumId, async ({ read, now }): Promise<ServerCommitPlan> => {
    const actor = await read.getRow(members, memberId);
    const forum = await read.getRow(forums, forumId);
    refuseUnless(forum && actor?.active, 'You are no longer in this forum.');
    const { changes, inTransaction } = await createPlan({ read, now, actor, forum });
    return {
      changes,
      audit: { ...audit, actorId: memberId },
      async inTransaction(transaction) {
        await inTransaction?.(transaction);
        await deleteForumInviteSecrets(transaction, forumId);
      },
    };
  });
}
