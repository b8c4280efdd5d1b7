import { insertRow, updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import type { WritableValues } from '../../sync/table';
import { deleteAttendanceMarks, deleteRsvps } from '../attendance/release';
import { getEffectiveStatus, isOnMeetingDate } from './schedule';
import { meetings, type ReadableMeeting } from './tables';

// A command returns these changes through `appendRoleReassignments`.

type MeetingValues = WritableValues<typeof meetings>;
type TimeValues = Pick<MeetingValues, 'startsAt' | 'endsAt' | 'timeZone'>;
type TextValues = Pick<MeetingValues, 'title' | 'location'>;

export function insertMeeting({ actor }: CommandContext, details: TimeValues & TextValues & { id: string }): Change {
  return insertRow(meetings, {
    ...details,
    status: 'scheduled',
    schedulerId: actor.id,
    isAgendaApproved: false,
    agendaRevision: 0,
    revision: 0,
  });
}

/** A meeting that began early stays in progress while its date is unchanged. */
function isPostponed(meeting: ReadableMeeting, startsAt: string, now: string): boolean {
  return startsAt > now && (getEffectiveStatus(meeting, now) === 'ended' || !isOnMeetingDate(meeting, startsAt));
}

/**
 * A postponed meeting becomes scheduled again. A move to another date deletes the RSVPs, and a move to a future date
 * the attendance marks too, because both belong to the previous date.
 */
export async function reviseMeeting(
  { read, now }: CommandContext,
  meeting: ReadableMeeting,
  details: TimeValues & Partial<TextValues>,
): Promise<Change[]> {
  const status = isPostponed(meeting, details.startsAt, now) ? 'scheduled' : meeting.status;
  const update = updateRow(meetings, meeting.id, { ...details, status, revision: meeting.revision + 1 });
  if (isOnMeetingDate(meeting, details.startsAt)) return [update];
  const markDeletions = details.startsAt > now ? await deleteAttendanceMarks(read, meeting.id) : [];
  return [update, ...(await deleteRsvps(read, meeting.id)), ...markDeletions];
}
