import { memberJoined } from '@forum/core/features/forum/commands';
import { joinForumRoute, lookUpInviteRoute } from '@forum/core/features/forum/routes';
import { forumKeyCopies, invites, memberCards, type Invite } from '@forum/core/features/forum/tables';
import { collectMembershipChanges } from '@forum/core/features/membership-changes';
import { insertRow, updateRow, upsertRow } from '@forum/core/sync/changes';
import type { CommandContext } from '@forum/core/sync/command';
import { deriveId } from '@forum/core/sync/ids';
import { members, type Forum, type Member } from '@forum/core/sync/system-tables';
import { getUser } from '../../accounts/users';
import { getClientAddress } from '../../http/client-address';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerCommitPlan } from '../../sync/engine-types';
import { refuseCodeUnless, requireInviteSecret, requireOpenInvite } from './invite-guards';
import { deleteInviteSecret, type InviteSecret } from './invite-secrets';
import { requireNoMembership } from './require-no-membership';

interface Admission {
  forum: Forum;
  invite: Invite;
  memberId: string;
  /** Set if the user is rejoining. */
  formerMember: Member | undefined;
}

async function requireAdmission(
  context: Pick<CommandContext, 'read' | 'now'>,
  inviteSecret: InviteSecret,
  userId: string,
): Promise<Admission> {
  const { forum, invite } = await requireOpenInvite(context, inviteSecret);
  refuseCodeUnless(invite.vouchedMemberId === null);
  const [formerMember] = await context.read.listRows(members, { userId });
  return { forum, invite, formerMember, memberId: formerMember?.id ?? deriveId(members.name, forum.id, userId) };
}

export const lookUpInvite = defineRouteHandler(lookUpInviteRoute, async (context, { body, caller, request }) => {
  const inviteSecret = await requireInviteSecret(context, body.lookupToken, caller.userId, getClientAddress(request));
  const { forumId, wrappedKey } = inviteSecret;
  const { forum, memberId } = await context.engine.commit(forumId, async (forumContext) => ({
    changes: [],
    ...(await requireAdmission(forumContext, inviteSecret, caller.userId)),
  }));
  return { forumId, memberId, forumName: forum.name, epoch: forum.epoch, wrappedKey };
});

export const joinForum = defineRouteHandler(joinForumRoute, async (context, { body, caller: { userId }, request }) => {
  const { lookupToken, memberId, epoch, sealedCard, sealedKey } = body;
  await requireNoMembership(context.db, userId);
  const inviteSecret = await requireInviteSecret(context, lookupToken, userId, getClientAddress(request));
  const { forumId, inviteId } = inviteSecret;
  const { displayName } = await getUser(context.db, userId);

  await context.engine.commit(forumId, async (forumContext): Promise<ServerCommitPlan> => {
    const { now } = forumContext;
    const { invite, formerMember, ...admission } = await requireAdmission(forumContext, inviteSecret, userId);
    refuseCodeUnless(memberId === admission.memberId && epoch === invite.epoch);
    const useCount = invite.useCount + 1;
    const memberChange = upsertRow(members, {
      id: memberId,
      userId,
      displayName,
      active: true,
      joinedAt: formerMember?.joinedAt ?? now,
      leftAt: null,
      syncGeneration: formerMember ? formerMember.syncGeneration + 1 : 0,
    });
    const cardId = deriveId(memberCards.name, inviteId, useCount);
    return {
      changes: [
        ...(await collectMembershipChanges(forumContext, memberChange)),
        insertRow(memberCards, { id: cardId, memberId, epoch, sealedCard, createdAt: now }),
        upsertRow(forumKeyCopies, { memberId, epoch, sealedKey }),
        updateRow(invites, inviteId, { useCount }),
      ],
      audit: { action: memberJoined, actorId: memberId, targetId: memberId },
      async inTransaction(transaction) {
        if (useCount === invite.maxUses) await deleteInviteSecret(transaction, forumId, inviteId);
      },
    };
  });
  return { forumId, memberId };
});
