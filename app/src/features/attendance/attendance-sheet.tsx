import { MARK_ATTENDANCE, markAttendance } from '@forum/core/features/attendance/commands';
import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@forum/core/features/attendance/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import type { ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRolePermission } from '@/features/meetings/roles/use-role-permission';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { AttendeeList } from './attendee-list';
import { STATUS_LABELS } from './status-labels';
import { useAttendees, type Attendee } from './use-attendees';

const STATUS_OPTIONS = ATTENDANCE_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

function MarkControl({ meetingId, attendee }: { meetingId: string; attendee: Attendee }): ReactElement {
  const execute = useExecute();
  const { memberId, name } = attendee;

  function selectStatus(status: AttendanceStatus | null): void {
    if (status) void execute(markAttendance, { meetingId, marks: [{ memberId, status }] });
  }

  return (
    <Row gap="sm">
      <Stack style={{ flex: 2 }}>
        <Text numberOfLines={2}>{name}</Text>
        {attendee.isAttending === false && (
          <Text variant="caption" tone="muted">
            Sent apologies
          </Text>
        )}
      </Stack>
      <Stack style={{ flex: 3 }}>
        <SegmentedControl
          label={name}
          options={STATUS_OPTIONS}
          value={attendee.status ?? null}
          onChange={selectStatus}
        />
      </Stack>
    </Row>
  );
}

export function AttendanceSheet({ meeting, onClose }: { meeting: Meeting; onClose: () => void }): ReactElement {
  const execute = useExecute();
  const attendees = useAttendees(meeting);
  const canMark = useRolePermission(meeting.id, MARK_ATTENDANCE);
  const remainingMarks = attendees
    .filter(({ status }) => status === undefined)
    .map(({ memberId, presumedStatus }) => ({ memberId, status: presumedStatus }));

  if (!canMark) {
    return (
      <Sheet title="Attendance" onClose={onClose}>
        <AttendeeList
          attendees={attendees}
          describeAttendee={({ status }) => (status ? STATUS_LABELS[status] : 'Not marked')}
        />
      </Sheet>
    );
  }
  const footer =
    remainingMarks.length > 0 ? (
      <Button
        label={
          remainingMarks.every(({ status }) => status === 'present')
            ? 'Mark the rest present'
            : 'Mark the rest as expected'
        }
        onPress={() => execute(markAttendance, { meetingId: meeting.id, marks: remainingMarks })}
      />
    ) : (
      <Button label="Done" onPress={onClose} />
    );
  return (
    <Sheet title="Attendance" onClose={onClose} footer={footer}>
      <Stack gap="sm">
        {attendees.map((attendee) => (
          <MarkControl key={attendee.memberId} meetingId={meeting.id} attendee={attendee} />
        ))}
      </Stack>
    </Sheet>
  );
}
