import { planKeyRotation } from '@forum/core/features/forum/key-rotation';
import { memberRemoved } from '@forum/core/features/membership/commands';
import { listOtherMembers, planDeactivation } from '@forum/core/features/membership/departure';
import { closeForumRoute, removeMemberRoute } from '@forum/core/features/membership/routes';
import { refuseUnless } from '@forum/core/sync/errors';
import { requireActiveMember, requireModerator } from '@forum/core/sync/guards';
import { requirePassword } from '../../accounts/require-password';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerFeature } from '../../server-feature';
import { commitAccessChange } from './access-change';
import { eraseForum } from './end-membership';

const removeMember = defineRouteHandler(removeMemberRoute, (context, { params: { memberId }, body, caller }) =>
  commitAccessChange(context, caller, { action: memberRemoved, targetId: memberId }, async (forumContext) => {
    requireModerator(forumContext, 'remove a member');
    refuseUnless(memberId !== caller.memberId, 'You cannot remove yourself.');
    await requireActiveMember(forumContext, memberId);
    const remainingIds = (await listOtherMembers(forumContext.read, memberId)).map(({ id }) => id);
    const rotationChanges = await planKeyRotation(forumContext, body, remainingIds);
    return { changes: [...(await planDeactivation(forumContext, memberId)), ...rotationChanges] };
  }),
);

const closeForum = defineRouteHandler(closeForumRoute, async (context, { params, body, caller }) => {
  refuseUnless(params.forumId === caller.forumId, 'You are no longer in this forum.');
  await requirePassword(context, caller.userId, body.currentLoginSecret);
  await eraseForum(context, caller);
});

export const membershipFeature: ServerFeature = { routes: [removeMember, closeForum] };
