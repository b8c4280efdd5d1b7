import { groupBy } from 'es-toolkit/array/groupBy';
import { getPlainDate } from '../../time/plain-date';
import type { ReadableMeeting } from '../meetings/tables';
import type { AttendanceMark, AttendanceStatus } from './tables';

type DatedMeeting = Pick<ReadableMeeting, 'id' | 'startsAt' | 'timeZone' | 'status'>;

/** Groups `marks` by calendar year (`YYYY`) in their meeting's time zone. Cancelled meetings are left out. */
export function groupMarksByYear(
  marks: readonly AttendanceMark[],
  meetings: readonly DatedMeeting[],
): Map<string, AttendanceMark[]> {
  const marksByMeetingId = groupBy(marks, ({ meetingId }) => meetingId);
  const marksByYear = new Map<string, AttendanceMark[]>();
  for (const meeting of meetings.filter(({ status }) => status !== 'cancelled')) {
    const meetingMarks = marksByMeetingId[meeting.id];
    if (!meetingMarks) continue;
    const year = getPlainDate(meeting.startsAt, meeting.timeZone).slice(0, 4);
    marksByYear.set(year, [...(marksByYear.get(year) ?? []), ...meetingMarks]);
  }
  return marksByYear;
}

export function tallyAttendance(marks: readonly AttendanceMark[], memberId: string): Record<AttendanceStatus, number> {
  const tally = { present: 0, late: 0, absent: 0 };
  for (const mark of marks) {
    if (mark.memberId === memberId) tally[mark.status] += 1;
  }
  return tally;
}
