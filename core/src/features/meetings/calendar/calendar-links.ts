import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Meeting } from '../tables';
import { createCalendarEntry, type CalendarEntry } from './calendar-entry';

export interface CalendarRequest {
  entry: CalendarEntry;
  includesTitle: boolean;
}

/** What one device last wrote to its calendar for a meeting. */
interface CalendarLink extends CalendarRequest {
  eventId: string;
}

/** By meeting id. */
export type CalendarLinks = Readonly<Record<string, CalendarLink | undefined>>;

/** Whether the calendar differs from `entry` in anything that a member would see. */
export function isWriteRequired(links: CalendarLinks, entry: CalendarEntry): boolean {
  const link = links[entry.uid];
  return link ? !isEqual({ ...link.entry, sequence: entry.sequence }, entry) : !entry.isCancelled;
}

/** Returns a request for each of `meetings` that was moved or cancelled after it was written to the calendar. */
export function listOutdatedEntries(links: CalendarLinks, meetings: readonly Meeting[]): CalendarRequest[] {
  return meetings.flatMap((meeting) => {
    const link = links[meeting.id];
    if (!link) return [];
    const entry = createCalendarEntry(meeting, link);
    return isWriteRequired(links, entry) ? [{ entry, includesTitle: link.includesTitle }] : [];
  });
}
