import { forumKeyCopies, getVouchCardId, invites, memberCards } from '@forum/core/features/forum/tables';
import { vouchRedeemed } from '@forum/core/features/recovery/commands';
import { lookUpVouchRoute, redeemVouchRoute } from '@forum/core/features/recovery/routes';
import { insertRow, updateRow, upsertRow } from '@forum/core/sync/changes';
import type { CommandContext } from '@forum/core/sync/command';
import { forums, members, type Member } from '@forum/core/sync/system-tables';
import { sendAccountNotice } from '../../accounts/account-notices';
import { getUser } from '../../accounts/users';
import { getClientAddress } from '../../http/client-address';
import { defineRouteHandler } from '../../http/route-handler';
import type { ServerCommitPlan } from '../../sync/engine-types';
import { refuseCodeUnless, requireInviteSecret, requireOpenInvite } from '../forum/invite-guards';
import { deleteInviteSecret, type InviteSecret } from '../forum/invite-secrets';
import { prepareLostKeyReplacement } from './former-keyrings';

async function requireVouch(
  context: Pick<CommandContext, 'read' | 'now'>,
  inviteSecret: InviteSecret,
  userId: string,
): Promise<{ member: Member; epoch: number; vouchedBy: string }> {
  const { invite } = await requireOpenInvite(context, inviteSecret);
  const [member] = await context.read.listRows(members, { userId, active: true });
  refuseCodeUnless(member && member.id === invite.vouchedMemberId);
  return { member, epoch: invite.epoch, vouchedBy: invite.createdBy };
}

const lookUpVouch = defineRouteHandler(lookUpVouchRoute, async (context, { body, caller, request }) => {
  const inviteSecret = await requireInviteSecret(context, body.lookupToken, caller.userId, getClientAddress(request));
  const { forumId, wrappedKey } = inviteSecret;
  const { member, epoch, vouchedBy } = await context.engine.commit(forumId, async (forumContext) => ({
    changes: [],
    ...(await requireVouch(forumContext, inviteSecret, caller.userId)),
  }));
  return { forumId, memberId: member.id, epoch, vouchedBy, wrappedKey };
});

const redeemVouch = defineRouteHandler(redeemVouchRoute, async (context, { body, caller, request }) => {
  const { lookupToken, keys, sealedCard, sealedKey } = body;
  const inviteSecret = await requireInviteSecret(context, lookupToken, caller.userId, getClientAddress(request));
  const { forumId, inviteId } = inviteSecret;
  const user = await getUser(context.db, caller.userId);
  const replacement = await prepareLostKeyReplacement(context, user, caller.deviceId, keys);

  await context.engine.commit(forumId, async ({ read, now }): Promise<ServerCommitPlan> => {
    const { member, epoch } = await requireVouch({ read, now }, inviteSecret, user.id);
    const memberId = member.id;
    const cardId = getVouchCardId(inviteId);
    return {
      changes: [
        updateRow(members, memberId, { syncGeneration: member.syncGeneration + 1 }),
        insertRow(memberCards, { id: cardId, memberId, epoch, sealedCard, createdAt: now }),
        upsertRow(forumKeyCopies, { memberId, epoch, sealedKey }),
        updateRow(invites, inviteId, { useCount: 1 }),
        // The member's lost devices hold the current forum key.
        updateRow(forums, forumId, { keyRotationRequired: true }),
      ],
      audit: { action: vouchRedeemed, actorId: memberId, targetId: memberId },
      async inTransaction(transaction) {
        await replacement.storeKeys(transaction);
        await deleteInviteSecret(transaction, forumId, inviteId);
      },
    };
  });

  await sendAccountNotice(
    context,
    user,
    'A member vouched for you on Private Forum',
    'A vouch was used to set a new password for your account. Your other devices were signed out.',
    'If this was not you, tell the other members at once, and secure this mailbox.',
  );
  return replacement.completeReplacement();
});

export const vouchRoutes = [lookUpVouch, redeemVouch];
