import { roleAssignments, ROLES, type Role } from '@forum/core/features/meetings/roles/tables';
import { useSync } from '@/data/sync-context';
import { useRows } from '@/data/use-rows';

export function useMyRoles(meetingId: string): Role[] {
  const assignments = useRows(roleAssignments, { meetingId, memberId: useSync().memberId });
  return ROLES.filter((role) => assignments.some((assignment) => assignment.role === role));
}
