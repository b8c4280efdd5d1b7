import { isEqual } from 'es-toolkit/predicate/isEqual';
import { insertRow, updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { refuseUnless } from '../../sync/errors';
import { forums } from '../../sync/system-tables';
import * as z from '../../zod';
import { getInviteStatus } from './invite-status';
import { forumKeyCopies, forumRosters, invites, memberCards } from './tables';

export const MEMBERSHIP_CHANGED_MESSAGE = 'The forum’s members have just changed. Try again.';

export const keyRotationSchema = forumRosters.args.pick({ epoch: true, sealedRoster: true }).extend({
  copies: z.array(forumKeyCopies.args.pick({ memberId: true, sealedKey: true })).max(1000),
  /** How many member cards the device had. A later card may replace a public key that a copy was sealed to. */
  cardCount: z.int().min(0),
});

export type KeyRotation = z.output<typeof keyRotationSchema>;

export async function planOpenInviteRevocation({ read, now }: CommandContext): Promise<Change[]> {
  const openInvites = (await read.listRows(invites)).filter((invite) => getInviteStatus(invite, now) === 'open');
  return openInvites.map(({ id }) => updateRow(invites, id, { revokedAt: now }));
}

/** Starts the next epoch and revokes open invites. Refuses unless there is exactly one copy for each of `memberIds`. */
export async function planKeyRotation(
  context: CommandContext,
  { epoch, sealedRoster, copies, cardCount }: KeyRotation,
  memberIds: readonly string[],
): Promise<Change[]> {
  const { read, actor, forum } = context;
  const recipientIds = copies.map(({ memberId }) => memberId);
  refuseUnless(epoch === forum.epoch + 1, MEMBERSHIP_CHANGED_MESSAGE);
  refuseUnless(isEqual(recipientIds.sort(), [...memberIds].sort()), MEMBERSHIP_CHANGED_MESSAGE);
  refuseUnless(cardCount === (await read.listRows(memberCards)).length, MEMBERSHIP_CHANGED_MESSAGE);
  return [
    insertRow(forumRosters, { epoch, createdBy: actor.id, sealedRoster }),
    ...copies.map((copy) => insertRow(forumKeyCopies, { ...copy, epoch })),
    updateRow(forums, forum.id, { epoch, keyRotationRequired: false }),
    ...(await planOpenInviteRevocation(context)),
  ];
}
