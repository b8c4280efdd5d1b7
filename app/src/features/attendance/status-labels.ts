import type { AttendanceStatus } from '@forum/core/features/attendance/tables';

export const STATUS_LABELS: Record<AttendanceStatus, string> = { present: 'Present', late: 'Late', absent: 'Absent' };

export function describeRsvp(isAttending: boolean | undefined): string {
  if (isAttending === undefined) return 'No answer yet';
  return isAttending ? 'Coming' : 'Can’t make it';
}
