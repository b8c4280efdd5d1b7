import type { CommandContext } from '../../sync/command';
import { refuseUnless } from '../../sync/errors';
import { requireRow } from '../../sync/guards';
import { meetings, type ReadableMeeting } from './tables';

export async function requireEditableMeeting(context: CommandContext, meetingId: string): Promise<ReadableMeeting> {
  const meeting = await requireRow(context, meetings, meetingId);
  refuseUnless(meeting.status !== 'cancelled', 'This meeting was cancelled.');
  refuseUnless(meeting.status !== 'minutes_locked', 'The minutes of this meeting are locked.');
  return meeting;
}
