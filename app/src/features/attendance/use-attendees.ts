import { getPresumedStatus } from '@forum/core/features/attendance/presence';
import { attendanceMarks, meetingRsvps, type AttendanceStatus } from '@forum/core/features/attendance/tables';
import type { Meeting } from '@forum/core/features/meetings/tables';
import { useMembers } from '@/data/use-members';
import { useRows } from '@/data/use-rows';

export interface Attendee {
  memberId: string;
  name: string;
  /** The member's RSVP, or `undefined` without one. */
  isAttending: boolean | undefined;
  /** The scribe's mark, or `undefined` without one. */
  status: AttendanceStatus | undefined;
  presumedStatus: AttendanceStatus;
}

/** Returns the active members in joining order. A locked meeting leaves out those who joined after it. */
export function useAttendees(meeting: Meeting): Attendee[] {
  const rsvps = useRows(meetingRsvps, { meetingId: meeting.id });
  const marks = useRows(attendanceMarks, { meetingId: meeting.id });
  return useMembers()
    .filter(({ joinedAt }) => joinedAt <= meeting.endsAt || meeting.status !== 'minutes_locked')
    .map(({ id, displayName }) => {
      const isAttending = rsvps.find(({ memberId }) => memberId === id)?.isAttending;
      const status = marks.find(({ memberId }) => memberId === id)?.status;
      return {
        memberId: id,
        name: displayName,
        isAttending,
        status,
        presumedStatus: getPresumedStatus(status, isAttending),
      };
    });
}
