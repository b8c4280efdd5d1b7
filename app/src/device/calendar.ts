import { DAY_MS } from '@forum/core/time/plain-date';
import {
  EntityTypes,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { Calendar, CalendarWrite } from './device';

/** How far from its new time a moved meeting's event is looked for on iOS. */
const SEARCH_RADIUS_MS = 183 * DAY_MS;

async function listWritableCalendars(): Promise<ExpoCalendar[]> {
  return (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);
}

/** Android has no default calendar, so the primary one of an account is used. */
async function getTargetCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = await listWritableCalendars();
  const targetCalendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!targetCalendar) throw new Error('The device has no writable calendar');
  return targetCalendar;
}

/** On iOS an event's `id` is EventKit's `calendarItemIdentifier`, but `get` looks up an `eventIdentifier`. */
async function findEvent(eventId: string, startMs: number): Promise<ExpoCalendarEvent | null> {
  // `get` rejects for a deleted event, without an error code to check.
  if (Platform.OS === 'android') return ExpoCalendarEvent.get(eventId).catch(() => null);
  for (const candidate of await listWritableCalendars()) {
    const events = await candidate.listEvents(
      new Date(startMs - SEARCH_RADIUS_MS),
      new Date(startMs + SEARCH_RADIUS_MS),
    );
    const event = events.find(({ id }) => id === eventId);
    if (event) return event;
  }
  return null;
}

async function writeEntry({ entry, eventId }: CalendarWrite): Promise<string | null> {
  const event = eventId === null ? null : await findEvent(eventId, Date.parse(entry.startsAt));
  if (entry.isCancelled) {
    await event?.delete();
    return null;
  }
  const { title, location, timeZone } = entry;
  const details = { title, location, timeZone, startDate: new Date(entry.startsAt), endDate: new Date(entry.endsAt) };
  if (event) {
    await event.update(details);
    return event.id;
  }
  const targetCalendar = await getTargetCalendar();
  return (await targetCalendar.createEvent(details)).id;
}

/** Requests full access, because write-only access cannot move or delete an event. */
export const calendar: Calendar = {
  canWriteSilently: async () => (await getCalendarPermissions()).granted,
  requestAccess: async () => (await requestCalendarPermissions()).granted,
  writeEntries: (writes) => Promise.all(writes.map(writeEntry)),
};
