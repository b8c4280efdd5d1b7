import type { Meeting } from '../tables';

/** Calendars are often shared with assistants, so an entry reveals the meeting's title only on request. */
const DEFAULT_ENTRY_TITLE = 'Forum';

export interface CalendarEntry {
  /** The same for every version of one meeting, whoever exports it. */
  uid: string;
  /** Higher for each later version. */
  sequence: number;
  title: string;
  location: string;
  startsAt: string;
  endsAt: string;
  timeZone: string;
  isCancelled: boolean;
}

export function createCalendarEntry(meeting: Meeting, options: { includesTitle: boolean }): CalendarEntry {
  return {
    uid: meeting.id,
    sequence: meeting.revision,
    title: options.includesTitle ? meeting.title : DEFAULT_ENTRY_TITLE,
    location: meeting.location,
    startsAt: meeting.startsAt,
    endsAt: meeting.endsAt,
    timeZone: meeting.timeZone,
    isCancelled: meeting.status === 'cancelled',
  };
}
