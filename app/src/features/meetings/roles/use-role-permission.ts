import { hasRolePermission, type RolePermission } from '@forum/core/features/meetings/roles/permissions';
import { roleAssignments } from '@forum/core/features/meetings/roles/tables';
import { useRows } from '@/data/use-rows';
import { useViewer } from '../use-viewer';

export function useRolePermission(meetingId: string, permission: RolePermission): boolean {
  return hasRolePermission(useViewer(), useRows(roleAssignments, { meetingId }), permission);
}
