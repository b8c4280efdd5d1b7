import { ICalCalendar, ICalCalendarMethod, ICalEventClass, ICalEventStatus } from 'ical-generator';
import type { CalendarEntry } from './calendar-entry';

/** Returns an iCalendar file. Times are written in UTC, which needs no time zone definitions. */
export function serializeICalendar(entries: readonly CalendarEntry[], createdAt: Date): string {
  return new ICalCalendar({
    prodId: { company: 'Private Forum', product: 'Meetings' },
    method: ICalCalendarMethod.PUBLISH,
    events: entries.map((entry) => ({
      id: entry.uid,
      sequence: entry.sequence,
      stamp: createdAt,
      start: new Date(entry.startsAt),
      end: new Date(entry.endsAt),
      summary: entry.title,
      location: entry.location || null,
      class: ICalEventClass.PRIVATE,
      status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    })),
  }).toString();
}
