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

/** Android has no default calendar, so the primary one of an account is used. */
async function getTargetCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(({ allowsModifications }) => allowsModifications);
  const targetCalendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!targetCalendar) throw new Error('The device has no writable calendar');
  return targetCalendar;
}

/** `get` rejects for a deleted event, and on Android that rejection has no error code to check. */
function findEvent(eventId: string): Promise<ExpoCalendarEvent | null> {
  return ExpoCalendarEvent.get(eventId).catch(() => null);
}

async function writeEntry({ entry, eventId }: CalendarWrite): Promise<string | null> {
  const event = eventId === null ? null : await findEvent(eventId);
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
