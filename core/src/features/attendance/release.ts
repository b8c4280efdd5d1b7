import { deleteRow, type Change } from '../../sync/changes';
import type { Reader } from '../../sync/command';
import { attendanceMarks, meetingRsvps } from './tables';

export async function deleteRsvps(read: Reader, meetingId: string): Promise<Change[]> {
  return (await read.listRows(meetingRsvps, { meetingId })).map(({ id }) => deleteRow(meetingRsvps, id));
}

export async function deleteAttendanceMarks(read: Reader, meetingId: string): Promise<Change[]> {
  return (await read.listRows(attendanceMarks, { meetingId })).map(({ id }) => deleteRow(attendanceMarks, id));
}
