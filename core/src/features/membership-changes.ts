import type { Change } from '../sync/changes';
import type { CommandContext, Reader } from '../sync/command';
import { members, type Member } from '../sync/system-tables';
import { createRowPredicate, type AnyTable, type ReadableRow, type Where } from '../sync/table';
import { releaseLeaverDeepDives } from './deep-dives/release';
import { updateMeetingsForMembership } from './meetings/membership';
import { unassignParkingItems } from './parking-lot/release';

type MembershipContext = Pick<CommandContext, 'read' | 'now'>;

/** Returns a feature's row changes for a member who joins or leaves. `read` already reflects the new membership. */
export type MembershipHandler = (
  context: MembershipContext,
  event: { member: Member; active: boolean },
) => Promise<Change[]> | Change[];

/** One line per feature. */
const membershipHandlers: readonly MembershipHandler[] = [
  updateMeetingsForMembership,
  unassignParkingItems,
  releaseLeaverDeepDives,
];

function overlayMember(read: Reader, member: Member): Reader {
  return {
    async getRow<T extends AnyTable>(table: T, id: string) {
      const isOverlaid = table.name === members.name && id === member.id;
      return isOverlaid ? (member as ReadableRow<T>) : read.getRow(table, id);
    },
    async listRows<T extends AnyTable>(table: T, where?: Where<T>) {
      if (table.name !== members.name) return read.listRows(table, where);
      const membersById = new Map((await read.listRows(members)).map((row) => [row.id, row])).set(member.id, member);
      const includesRow = createRowPredicate(where ?? {});
      return [...membersById.values()].filter((row) => includesRow({ ...row })) as ReadableRow<T>[];
    },
  };
}

/** Returns `memberChange`, a change to one row of `members`, followed by every feature's resulting changes. */
export async function collectMembershipChanges(
  { read, now }: MembershipContext,
  memberChange: Change,
): Promise<Change[]> {
  const previous = await read.getRow(members, memberChange.id);
  const newRow = { id: memberChange.id, version: 0, sequence: Number.MAX_SAFE_INTEGER };
  const member = { ...(previous ?? newRow), ...memberChange.values } as Member;
  const context = { read: overlayMember(read, member), now };
  const changes = [memberChange];
  for (const handler of membershipHandlers) {
    changes.push(...(await handler(context, { member, active: member.active })));
  }
  return changes;
}
