import { updateRow, type Change } from '../../sync/changes';
import type { CommandContext, Reader } from '../../sync/command';
import { forums, members, type Member } from '../../sync/system-tables';
import { collectErasureChanges } from '../content-erasure';
import { planOpenInviteRevocation } from '../forum/key-rotation';
import { collectMembershipChanges } from '../membership-changes';

/** Returns the active members other than `memberId`, in joining order. */
export async function listOtherMembers(read: Reader, memberId: string): Promise<Member[]> {
  return (await read.listRows(members, { active: true })).filter(({ id }) => id !== memberId);
}

/** Makes `memberId` a former member, whose name is no longer stored with the forum. */
export function planDeactivation(context: CommandContext, memberId: string): Promise<Change[]> {
  const memberChange = updateRow(members, memberId, { active: false, displayName: null, leftAt: context.now });
  return collectMembershipChanges(context, memberChange);
}

/** Ends the actor's own membership. A leaver must not choose the next forum key, so a remaining device makes it. */
export async function planDeparture(context: CommandContext, erasesContent: boolean): Promise<Change[]> {
  return [
    ...(await planDeactivation(context, context.actor.id)),
    ...(await planOpenInviteRevocation(context)),
    ...(erasesContent ? await collectErasureChanges(context) : []),
    updateRow(forums, context.forum.id, { keyRotationRequired: true }),
  ];
}
