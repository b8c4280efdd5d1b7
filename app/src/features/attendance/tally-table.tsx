import { ATTENDANCE_STATUSES, type AttendanceMark } from '@forum/core/features/attendance/tables';
import { tallyAttendance } from '@forum/core/features/attendance/tally';
import type { ReactElement } from 'react';
import { useMembers, type ActiveMember } from '@/data/use-members';
import { MemberAvatar } from '@/features/forum/member-avatar';
import { Group } from '@/ui/group';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { sizes, spacing } from '@/ui/tokens';
import { STATUS_LABELS } from './status-labels';

const columnStyle = { minWidth: sizes.touchTarget };

function TallyRow({ member, marks }: { member: ActiveMember; marks: readonly AttendanceMark[] }): ReactElement {
  const tally = tallyAttendance(marks, member.id);
  const summary = ATTENDANCE_STATUSES.map((status) => `${tally[status]} ${status}`).join(', ');
  return (
    <Row role="group" accessible aria-label={`${member.displayName}: ${summary}`} gap="xs" paddingY="md">
      <MemberAvatar memberId={member.id} size="sm" />
      <Text grow numberOfLines={2} style={{ paddingLeft: spacing.sm }}>
        {member.displayName}
      </Text>
      {ATTENDANCE_STATUSES.map((status) => (
        <Text
          key={status}
          weight="medium"
          tone={tally[status] > 0 ? 'text' : 'muted'}
          align="center"
          tabular
          style={columnStyle}
        >
          {tally[status] > 0 ? tally[status] : '–'}
        </Text>
      ))}
    </Row>
  );
}

export function TallyTable({ marks }: { marks: readonly AttendanceMark[] }): ReactElement {
  return (
    <Group>
      <Row aria-hidden justify="end" gap="xs" paddingY="md">
        {ATTENDANCE_STATUSES.map((status) => (
          <Text key={status} variant="caption" tone="muted" align="center" style={columnStyle}>
            {STATUS_LABELS[status]}
          </Text>
        ))}
      </Row>
      {useMembers().map((member) => (
        <TallyRow key={member.id} member={member} marks={marks} />
      ))}
    </Group>
  );
}
