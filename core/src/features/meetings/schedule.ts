import type { CommandContext } from '../../sync/command';
import { isModerator } from '../../sync/guards';
import { MINUTE_MS } from '../../time/plain-date';
import type { ReadableMeeting } from './tables';

const MAX_DURATION_MINUTES = 14 * 24 * 60;

export type ScheduleEntry = Pick<ReadableMeeting, 'id' | 'startsAt' | 'endsAt' | 'status'>;

export function getDurationMinutes({ startsAt, endsAt }: Pick<ScheduleEntry, 'startsAt' | 'endsAt'>): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS);
}

export function findDurationError(times: Pick<ScheduleEntry, 'startsAt' | 'endsAt'>): string | undefined {
  const durationMinutes = getDurationMinutes(times);
  if (durationMinutes <= 0) return 'End after the start.';
  return durationMinutes > MAX_DURATION_MINUTES ? 'A meeting can last 14 days at most.' : undefined;
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Whether the meeting's details, agenda, roles and minutes can still change. */
export function isEditable({ status }: ScheduleEntry): boolean {
  return status === 'scheduled' || status === 'in_progress';
}

export function canEditMeeting(viewer: Pick<CommandContext, 'actor' | 'forum'>, meeting: ReadableMeeting): boolean {
  return isEditable(meeting) && (meeting.schedulerId === viewer.actor.id || isModerator(viewer));
}

export function hasStarted(meeting: ScheduleEntry, now: string): boolean {
  if (meeting.status === 'cancelled') return false;
  return meeting.status !== 'scheduled' || meeting.startsAt <= now;
}

function isPast(meeting: ScheduleEntry, now: string): boolean {
  if (meeting.status === 'in_progress') return false;
  return meeting.status === 'minutes_locked' || meeting.endsAt <= now;
}

/** Meetings that start together keep their order in `meetings`. */
export function sortByStart<Entry extends ScheduleEntry>(meetings: readonly Entry[]): Entry[] {
  return [...meetings].sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

/** Returns the meeting that is under way, else the first one to come. */
export function findNextMeeting<Entry extends ScheduleEntry>(
  meetings: readonly Entry[],
  now: string,
): Entry | undefined {
  return sortByStart(meetings.filter((meeting) => isEditable(meeting) && !isPast(meeting, now)))[0];
}

/** Both lists start with the meeting nearest to `now`. */
export function partitionSchedule<Entry extends ScheduleEntry>(
  meetings: readonly Entry[],
  now: string,
): { upcoming: Entry[]; past: Entry[] } {
  const sortedMeetings = sortByStart(meetings);
  return {
    upcoming: sortedMeetings.filter((meeting) => !isPast(meeting, now)),
    past: sortedMeetings.filter((meeting) => isPast(meeting, now)).reverse(),
  };
}
