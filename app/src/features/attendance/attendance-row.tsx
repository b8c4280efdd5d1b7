import { ATTENDANCE_STATUSES } from '@forum/core/features/attendance/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { Group } from '@/ui/group';
import { ListRow } from '@/ui/list-row';
import { AttendanceSheet } from './attendance-sheet';
import { useAttendees, type Attendee } from './use-attendees';

/** Returns "6 present · 1 late · 1 not marked". */
function summarizeAttendance(attendees: readonly Attendee[]): string {
  if (attendees.every(({ status }) => status === undefined)) return 'Not marked yet';
  return [...ATTENDANCE_STATUSES, undefined]
    .map((status) => ({ status, count: attendees.filter((attendee) => attendee.status === status).length }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => `${count} ${status ?? 'not marked'}`)
    .join(' · ');
}

export function AttendanceRow({ meeting }: { meeting: Meeting }): ReactElement {
  const summary = summarizeAttendance(useAttendees(meeting));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Group>
        <ListRow icon={UserCheck} title="Attendance" subtitle={summary} chevron onPress={() => setIsOpen(true)} />
      </Group>
      {isOpen && <AttendanceSheet meeting={meeting} onClose={() => setIsOpen(false)} />}
    </>
  );
}
