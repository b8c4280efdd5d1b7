import { isSelfOrModerator, type Viewer } from '../../sync/guards';
import { getPlainDate, MINUTE_MS } from '../../time/plain-date';
import type * as z from '../../zod';
import type { ReadableMeeting } from './tables';

const MAX_DURATION_MINUTES = 14 * 24 * 60;

/** How long after its scheduled end a meeting can still be started or be in progress. */
const MAX_OVERRUN_MINUTES = 12 * 60;

export type ScheduleEntry = Pick<ReadableMeeting, 'id' | 'startsAt' | 'endsAt' | 'status'>;

export function getDurationMinutes({ startsAt, endsAt }: Pick<ScheduleEntry, 'startsAt' | 'endsAt'>): number {
  return Math.round((Date.parse(endsAt) - Date.parse(startsAt)) / MINUTE_MS);
}

export function findDurationError(times: Pick<ScheduleEntry, 'startsAt' | 'endsAt'>): string | undefined {
  const durationMinutes = getDurationMinutes(times);
  if (durationMinutes <= 0) return 'End after the start.';
  return durationMinutes > MAX_DURATION_MINUTES ? 'A meeting can last 14 days at most.' : undefined;
}

/** A zod refinement for arguments that hold a meeting's times. */
export function validateDuration(times: Pick<ScheduleEntry, 'startsAt' | 'endsAt'>, context: z.RefinementCtx): void {
  const message = findDurationError(times);
  if (message) context.addIssue({ code: 'custom', path: ['endsAt'], message });
}

export function isOnMeetingDate({ startsAt, timeZone }: ReadableMeeting, instant: string): boolean {
  return getPlainDate(instant, timeZone) === getPlainDate(startsAt, timeZone);
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Whether the meeting's details, agenda, roles and minutes can still change. */
export function isEditable({ status }: ScheduleEntry): boolean {
  return status !== 'minutes_locked' && status !== 'cancelled';
}

export function canEditMeeting(viewer: Viewer, meeting: ReadableMeeting): boolean {
  return isEditable(meeting) && isSelfOrModerator(viewer, meeting.schedulerId);
}

export function hasStarted(meeting: ScheduleEntry, now: string): boolean {
  if (meeting.status === 'cancelled') return false;
  return meeting.status !== 'scheduled' || meeting.startsAt <= now;
}

function isOverrunExceeded({ endsAt }: ScheduleEntry, now: string): boolean {
  return addMinutes(endsAt, MAX_OVERRUN_MINUTES) <= now;
}

export function isStartable(meeting: ScheduleEntry, now: string): boolean {
  return meeting.status === 'scheduled' && !isOverrunExceeded(meeting, now);
}

/** Returns the status to show: a meeting that nobody started or ended in meeting mode still ends. */
export function getEffectiveStatus(meeting: ScheduleEntry, now: string): ScheduleEntry['status'] {
  return isEditable(meeting) && isOverrunExceeded(meeting, now) ? 'ended' : meeting.status;
}

function isPast(meeting: ScheduleEntry, now: string): boolean {
  const status = getEffectiveStatus(meeting, now);
  if (status === 'in_progress') return false;
  return status === 'ended' || status === 'minutes_locked' || meeting.endsAt <= now;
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
