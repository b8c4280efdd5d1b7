import type { CommandContext } from '../../../sync/command';
import { refuseUnless } from '../../../sync/errors';
import { isModerator, type Viewer } from '../../../sync/guards';
import { roleAssignments, type Role, type RoleAssignment } from './tables';

/** A right that the Moderator has at every meeting, and the holders of `roles` have at theirs. */
export interface RolePermission {
  roles: readonly Role[];
  refusalReason: string;
}

/** `assignments` are those of one meeting. */
export function hasRolePermission(
  viewer: Viewer,
  assignments: readonly RoleAssignment[],
  { roles }: RolePermission,
): boolean {
  const holdsRole = assignments.some(({ role, memberId }) => memberId === viewer.actor.id && roles.includes(role));
  return holdsRole || isModerator(viewer);
}

export async function requireRolePermission(
  context: CommandContext,
  meetingId: string,
  permission: RolePermission,
): Promise<void> {
  const assignments = await context.read.listRows(roleAssignments, { meetingId });
  refuseUnless(hasRolePermission(context, assignments, permission), permission.refusalReason);
}
