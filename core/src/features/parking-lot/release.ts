import { updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import type { MembershipHandler } from '../membership-changes';
import { isUnresolved } from './item-rules';
import { parkingItems } from './tables';

export async function unlinkParkingItems({ read }: CommandContext, meetingId: string): Promise<Change[]> {
  const items = await read.listRows(parkingItems, { meetingId });
  return items.map(({ id }) => updateRow(parkingItems, id, { meetingId: null }));
}

/** A leaver's unresolved items lose their assignee. Resolved items keep it, as a record. */
export const unassignParkingItems: MembershipHandler = async ({ read }, { member, active }) => {
  if (active) return [];
  const items = await read.listRows(parkingItems, { assigneeId: member.id });
  return items.filter(isUnresolved).map(({ id }) => updateRow(parkingItems, id, { assigneeId: null }));
};
