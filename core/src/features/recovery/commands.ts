import { insertRow } from '../../sync/changes';
import { idSchema } from '../../sync/column-types';
import { defineCommand, defineServerAction } from '../../sync/command';
import { refuseUnless } from '../../sync/errors';
import { requireActiveMember } from '../../sync/guards';
import { MINUTE_MS } from '../../time/plain-date';
import { wrappedInviteSchema } from '../forum/commands';
import { MEMBERSHIP_CHANGED_MESSAGE } from '../forum/key-rotation';
import { invites } from '../forum/tables';
import { canVouch, VOUCH_LIFETIME_MINUTES } from './vouches';

export const passwordChanged = defineServerAction('password.changed', 'set a new password');
export const recoveryCodeCreated = defineServerAction('recovery_code.created', 'made a recovery code');
export const vouchRedeemed = defineServerAction('vouch.redeemed', 'got back in with a vouch');
export const memberStartedOver = defineServerAction('member.started_over', 'left the forum to start over');

/** Use `issueVouch`, which makes the code. */
export const recordVouch = defineCommand('vouch.issued', {
  args: wrappedInviteSchema.extend({ vouchedMemberId: idSchema }),
  offline: 'reject',
  audit: { summary: 'vouched for a member', getTargetId: ({ vouchedMemberId }) => vouchedMemberId },
  async run(context, { id, epoch, vouchedMemberId }) {
    const { actor, forum, now } = context;
    refuseUnless(canVouch(forum, actor.id, vouchedMemberId), 'Only the Moderator can vouch for another member.');
    await requireActiveMember(context, vouchedMemberId);
    refuseUnless(epoch === forum.epoch, MEMBERSHIP_CHANGED_MESSAGE);
    const expiresAt = new Date(Date.parse(now) + VOUCH_LIFETIME_MINUTES * MINUTE_MS).toISOString();
    const limits = { expiresAt, maxUses: 1, useCount: 0, revokedAt: null };
    return [insertRow(invites, { id, createdBy: actor.id, createdAt: now, epoch, vouchedMemberId, ...limits })];
  },
});
