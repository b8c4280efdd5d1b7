import { roleAssignments, ROLES, type Role } from '@forum/core/features/meetings/roles/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { useState, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { Divider } from '@/ui/divider';
import { Row, Stack } from '@/ui/layout';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { RoleHolder } from './role-holder';
import { RoleSheet } from './role-sheet';

export function RolesSection({ meeting }: { meeting: Meeting }): ReactElement | null {
  const isLaptop = useIsLaptop();
  const rows = useRows(roleAssignments, { meetingId: meeting.id });
  const [openRole, setOpenRole] = useState<Role | null>(null);
  const assignments = ROLES.flatMap((role) => rows.filter((row) => row.role === role));
  const openAssignment = assignments.find(({ role }) => role === openRole);
  if (assignments.length === 0) return null;
  return (
    <Stack gap="sm">
      {isLaptop && <Divider />}
      <Row role="group" aria-label="Roles" align="start" wrap={isLaptop} gap={isLaptop ? 'sm' : 'xs'}>
        {assignments.map((assignment) => (
          <RoleHolder key={assignment.role} assignment={assignment} onPress={() => setOpenRole(assignment.role)} />
        ))}
      </Row>
      {isLaptop && <Divider />}
      {openAssignment && <RoleSheet meeting={meeting} assignment={openAssignment} onClose={() => setOpenRole(null)} />}
    </Stack>
  );
}
