import type { Membership } from '@forum/core/features/accounts/routes';
import { HAND_OVER_FIRST_MESSAGE } from '@forum/core/features/membership/commands';
import { listOtherMembers, planDeparture } from '@forum/core/features/membership/departure';
import { updateRow } from '@forum/core/sync/changes';
import type { ServerAction } from '@forum/core/sync/command';
import { refuseUnless } from '@forum/core/sync/errors';
import { isModerator } from '@forum/core/sync/guards';
import { forums } from '@forum/core/sync/system-tables';
import type { ServerContext } from '../../server-context';
import { commitAccessChange } from './access-change';

interface DepartureOptions {
  action: ServerAction;
  erasesContent: boolean;
  /** Whether a Moderator's office passes to the longest-standing member. Otherwise a Moderator is refused. */
  handsOver: boolean;
}

/** Erases the forum. Refuses unless `memberId` is its last active member. */
export function eraseForum({ engine }: ServerContext, { forumId, memberId }: Membership): Promise<void> {
  return engine.deleteForum(forumId, async (read) => {
    const otherMembers = await listOtherMembers(read, memberId);
    refuseUnless(otherMembers.length === 0, 'Only the last member can close the forum.');
  });
}

/** Ends a membership without the member's replica. The last member to leave closes the forum. */
export async function endMembership(
  context: ServerContext,
  membership: Membership,
  { action, erasesContent, handsOver }: DepartureOptions,
): Promise<void> {
  const { otherMembers } = await context.engine.commit(membership.forumId, async ({ read }) => ({
    changes: [],
    otherMembers: await listOtherMembers(read, membership.memberId),
  }));
  if (otherMembers.length === 0) return eraseForum(context, membership);

  await commitAccessChange(context, membership, { action }, async (forumContext) => {
    const changes = await planDeparture(forumContext, erasesContent);
    if (!isModerator(forumContext)) return { changes };
    const [successor] = await listOtherMembers(forumContext.read, membership.memberId);
    refuseUnless(handsOver && successor, HAND_OVER_FIRST_MESSAGE);
    return { changes: [...changes, updateRow(forums, membership.forumId, { moderatorId: successor.id })] };
  });
}
