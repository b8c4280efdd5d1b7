import type { AttendanceStatus } from './tables';

/** A member without a mark is presumed present, unless their RSVP declined. */
export function getPresumedStatus(
  markedStatus: AttendanceStatus | undefined,
  isAttending: boolean | undefined,
): AttendanceStatus {
  return markedStatus ?? (isAttending === false ? 'absent' : 'present');
}
