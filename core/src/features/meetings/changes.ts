import { deleteRow, insertRow, updateRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import type { WritableValues } from '../../sync/table';
import { meetingRsvps } from '../attendance/tables';
import { isOnMeetingDate } from './schedule';
import { meetings, type ReadableMeeting } from './tables';

// A command returns these changes through `withRolesReassigned`.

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

/**
 * A move to another date deletes the RSVPs, which were given for the previous one. An ended meeting that moves into
 * the future becomes scheduled again.
 */
export async function reviseMeeting(
  { read, now }: CommandContext,
  meeting: ReadableMeeting,
  details: TimeValues & Partial<TextValues>,
): Promise<Change[]> {
  const status = meeting.status === 'ended' && details.startsAt > now ? 'scheduled' : meeting.status;
  const update = updateRow(meetings, meeting.id, { ...details, status, revision: meeting.revision + 1 });
  if (isOnMeetingDate(meeting, details.startsAt)) return [update];
  const rsvps = await read.listRows(meetingRsvps, { meetingId: meeting.id });
  return [update, ...rsvps.map(({ id }) => deleteRow(meetingRsvps, id))];
}
